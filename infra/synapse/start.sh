#!/bin/sh
# The container's entry point. Synapse reads no variables itself, and its image has no envsubst.
set -eu
umask 077
for name in homeserver.yaml application-service.yaml; do
  python -c 'import os, sys; print(os.path.expandvars(sys.stdin.read()))' <"/config/$name" >"/data/$name"
done
# The image's own script runs Synapse as this user.
chown 991:991 /data /data/*.yaml
# Python finds exit_with_database.py in the current folder.
cd /config
exec /start.py run --config-path /data/homeserver.yaml --config-path /config/chat.yaml
