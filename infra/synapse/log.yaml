# Warnings only: at its usual level Synapse logs who writes in which room, and when.
version: 1
disable_existing_loggers: false
formatters:
  line:
    format: '%(asctime)s %(levelname)s %(name)s %(message)s'
handlers:
  console:
    class: logging.StreamHandler
    formatter: line
root:
  level: WARNING
  handlers: [console]
