# Production on one Linux host. Settings come from .env, which make-env.sh writes. See docs/deployment.md.
name: investor-network

x-service: &service
  restart: unless-stopped
  security_opt: [no-new-privileges:true]
  logging:
    driver: local

services:
  proxy:
    <<: *service
    image: caddy:2
    # IPv4 only: Docker would pass IPv6 clients on under one address of its own, and they would share rate limits.
    ports: ['0.0.0.0:80:80', '0.0.0.0:443:443']
    environment:
      DOMAIN: ${DOMAIN:?}
      API_ADDRESSES: api:3000
      SYNAPSE_ADDRESS: synapse:8008
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  api:
    <<: *service
    build:
      context: ..
      dockerfile: infra/Dockerfile
    init: true
    cap_drop: [ALL]
    # Requests get 10 seconds to finish, and jobs 5.
    stop_grace_period: 20s
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN:?}
      TRUSTED_PROXIES: 1
      DATABASE_URL: postgres://network:${API_DATABASE_PASSWORD:?}@postgres/network
      SECRET: ${SECRET:?}
      SMTP_URL: ${SMTP_URL:?}
      MAIL_FROM: ${MAIL_FROM:?}
      SYNAPSE_URL: http://synapse:8008
      SYNAPSE_SERVER_NAME: ${DOMAIN:?}
      TURN_URLS: turn:${DOMAIN:?}:3478, turn:${DOMAIN:?}:3478?transport=tcp
      # These are in .env for other services.
      POSTGRES_PASSWORD: ''
      SYNAPSE_DATABASE_PASSWORD: ''
      SYNAPSE_MACAROON_SECRET: ''
    volumes:
      - uploads:/data
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    <<: *service
    image: postgres:15-bookworm
    # The details of an error quote rows, which hold addresses and members' text.
    command: [postgres, -c, log_error_verbosity=terse]
    shm_size: 256m
    environment:
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
      POSTGRES_INITDB_ARGS: --data-checksums
      API_DATABASE_PASSWORD: ${API_DATABASE_PASSWORD:?}
      SYNAPSE_DATABASE_PASSWORD: ${SYNAPSE_DATABASE_PASSWORD:?}
    volumes:
      - ./postgres:/docker-entrypoint-initdb.d:ro
      - postgres:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, which opens only once the databases have been made.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=postgres]
      interval: 5s
      start_period: 2m

  synapse:
    <<: *service
    image: ghcr.io/element-hq/synapse:v1.160.0
    entrypoint: [sh, /config/start.sh]
    environment:
      API_URL: http://api:3000
      SYNAPSE_SERVER_NAME: ${DOMAIN:?}
      SYNAPSE_DATABASE_URL: postgres://synapse:${SYNAPSE_DATABASE_PASSWORD:?}@postgres/synapse
      SYNAPSE_MACAROON_SECRET: ${SYNAPSE_MACAROON_SECRET:?}
      SYNAPSE_AS_TOKEN: ${SYNAPSE_AS_TOKEN:?}
      SYNAPSE_HS_TOKEN: ${SYNAPSE_HS_TOKEN:?}
    volumes:
      - ./synapse:/config:ro
      - synapse:/data
    depends_on:
      postgres:
        condition: service_healthy

  coturn:
    <<: *service
    image: coturn/coturn:4.18.0
    # It relays on thousands of UDP ports, too many to publish one by one.
    network_mode: host
    entrypoint: [sh, /config/start.sh]
    environment:
      TURN_SECRET: ${TURN_SECRET:?}
      PUBLIC_IP: ${PUBLIC_IP:?}
    volumes:
      - ./coturn:/config:ro

  ollama:
    <<: *service
    profiles: [assistant]
    image: ollama/ollama:0.24.0
    volumes:
      - models:/root/.ollama

  s3:
    <<: *service
    profiles: [s3]
    image: chrislusf/seaweedfs:4.18
    # Only the S3 gateway asks for a key, so the other parts listen inside the container alone.
    command:
      - server
      - -ip=127.0.0.1
      - -master.telemetry=false
      - -s3
      - -s3.ip.bind=0.0.0.0
      - -s3.port.iceberg=0
    environment:
      AWS_ACCESS_KEY_ID: network
      AWS_SECRET_ACCESS_KEY: ${SEAWEEDFS_KEY:?}
    volumes:
      - s3:/data

  sygnal:
    <<: *service
    profiles: [push]
    image: matrixdotorg/sygnal:v0.17.0
    environment:
      SYGNAL_CONF: /config/sygnal.yaml
    volumes:
      - ./sygnal:/config:ro

volumes:
  certificates:
  uploads:
  postgres:
  synapse:
  models:
  s3:
