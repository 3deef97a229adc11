# Synapse in compose.yaml. start.sh fills in the variables; chat.yaml has the rest.
server_name: '${SYNAPSE_SERVER_NAME}'
macaroon_secret_key: '${SYNAPSE_MACAROON_SECRET}'
# Made at the first start.
signing_key_path: /data/signing.key
media_store_path: /data/media
log_config: /config/log.yaml

# The proxy lets only /_matrix/federation and /_matrix/key through to it.
listeners:
  - port: 8008
    type: http
    bind_addresses: ['0.0.0.0']
    x_forwarded: true
    resources:
      - names: [client, federation]

database:
  name: psycopg2
  args:
    dsn: '${SYNAPSE_DATABASE_URL}'
    cp_min: 5
    cp_max: 10

modules:
  - module: exit_with_database.ExitWithDatabase
    config:
      dsn: '${SYNAPSE_DATABASE_URL}'
