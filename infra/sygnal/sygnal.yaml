# The push gateway. Fill in your own ids, put the two key files in keys/, and remove a platform that you do not ship.
# The three app names start with the API's PUSH_APP_ID. Sygnal rejects the tokens of a name that it does not know.
apps:
  org.investornetwork.app.ios: &ios
    type: apns
    keyfile: /config/keys/apns.p8
    key_id: YOUR_KEY_ID
    team_id: YOUR_TEAM_ID
    topic: org.investornetwork.app
    platform: production # sandbox for a development build
    push_type: alert
    convert_device_token_to_hex: false # the app's tokens are hex already
  org.investornetwork.app.ios.voip:
    <<: *ios
    topic: org.investornetwork.app.voip
    push_type: voip
  org.investornetwork.app.android:
    type: gcm
    api_version: v1
    project_id: your-project
    service_account_file: /config/keys/service-account.json

# It has no sign-in, so compose.yaml publishes no port for it.
http:
  bind_addresses: ['0.0.0.0']
  port: 5000

log:
  setup:
    version: 1
    disable_existing_loggers: false
    handlers:
      console:
        class: logging.StreamHandler
    root:
      level: WARNING
      handlers: [console]
