#!/bin/sh
# The container's entry point. The secret goes into a file, because the host's users can read a command line.
set -eu
settings=$(mktemp)
cat "$(dirname "$0")/turnserver.conf" - >"$settings" <<EOF
static-auth-secret=$TURN_SECRET
external-ip=$PUBLIC_IP
EOF
exec turnserver -c "$settings" "$@"
