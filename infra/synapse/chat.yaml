# What chat needs from Synapse. Name this file after the generated one, which has the server's name, keys,
# listeners and database:  --config-path homeserver.yaml --config-path chat.yaml
app_service_config_files:
  - /data/application-service.yaml

# Members exist only through the API.
enable_registration: false
password_config:
  enabled: false
presence:
  enabled: false

# The largest attachment.
max_upload_size: 25M

# Devices sync when the API tells them to, so a cached answer would leave them behind.
caches:
  sync_response_cache_duration: 0

# Tell the API when keys or device messages come from other servers, so that it can tell the devices.
experimental_features:
  msc2409_to_device_messages_enabled: true
  msc3202_transaction_extensions: true

# Ask each server for its own signing keys, and nobody else.
trusted_key_servers: []
report_stats: false

# Drop a room's history once no member is left in it.
forget_rooms_on_leave: true
forgotten_room_retention_period: 7d
