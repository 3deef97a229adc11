#!/bin/sh
# Writes .env into the current folder, with new random secrets. It never replaces one.
set -euC
usage='Usage: make-env.sh <domain> <public IPv4 address>'
domain=${1:?$usage}
address=${2:?$usage}
random() { od -An -N32 -tx1 /dev/urandom | tr -d ' \n'; }
umask 077

cat >.env <<EOF
# The API reads this whole file, so any setting from docs/configuration.md can be added.
# Keep a copy somewhere safe: backups do not hold it, and cannot be used without it.

# It is in every handle and Matrix id, and can never change.
DOMAIN=$domain
# Behind NAT, write public/private, such as 203.0.113.7/10.0.0.4.
PUBLIC_IP=$address
# Such as 'smtps://user:password@mail.example', in single quotes.
SMTP_URL=
MAIL_FROM=mail@$domain

SECRET=$(random)
METRICS_TOKEN=$(random)
TURN_SECRET=$(random)
POSTGRES_PASSWORD=$(random)
API_DATABASE_PASSWORD=$(random)
SYNAPSE_DATABASE_PASSWORD=$(random)
SYNAPSE_MACAROON_SECRET=$(random)
SYNAPSE_AS_TOKEN=$(random)
SYNAPSE_HS_TOKEN=$(random)
SEAWEEDFS_KEY=$(random)

# Any of assistant, s3 and push, with commas between. Uncomment each one's settings below.
COMPOSE_PROFILES=

#OLLAMA_URL=http://ollama:11434
#OLLAMA_MODEL=granite4

#S3_URL=http://s3:8333/uploads
#S3_ACCESS_KEY=network
#S3_SECRET_KEY=\${SEAWEEDFS_KEY}

#PUSH_GATEWAY_URL=http://sygnal:5000
EOF
echo 'Wrote .env. Fill in SMTP_URL there.'
