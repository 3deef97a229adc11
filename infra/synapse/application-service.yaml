# Registers the API with Synapse. Fill it in with:  envsubst < application-service.yaml > /data/application-service.yaml
id: investor-network
# Where Synapse reaches the API.
url: '${API_URL}'
as_token: '${SYNAPSE_AS_TOKEN}'
hs_token: '${SYNAPSE_HS_TOKEN}'
sender_localpart: investor_network
# The API limits each member itself.
rate_limited: false
receive_ephemeral: true
org.matrix.msc3202: true
io.element.msc4190: true
namespaces:
  users:
    - exclusive: true
      regex: '@member_[0-9a-f]{20}:${SYNAPSE_SERVER_NAME}$'
