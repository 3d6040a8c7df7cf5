#!/usr/bin/env bash
# Runs a command beside a throwaway PostgreSQL on loopback, whose address is in TEST_DATABASE_URL.
# TEST_PG_CTL is a command line that stops, starts or restarts it.
set -euo pipefail

bin=$(pg_config --bindir)
folder=$(mktemp -d)
port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { console.log(String(s.address().port)); s.close(); })')

# PostgreSQL refuses to run as root.
as_owner=""
if [ "$(id -u)" = 0 ]; then
  chown postgres "$folder"
  as_owner="env -C $folder runuser -u postgres --"
fi
export TEST_PG_CTL="$as_owner $bin/pg_ctl --silent --wait -D $folder/data -l $folder/log"
trap '$TEST_PG_CTL -m immediate stop; rm -rf "$folder"' EXIT

$as_owner "$bin/initdb" -D "$folder/data" -U postgres -A trust -E UTF8 --locale=C --no-sync >/dev/null
cat >>"$folder/data/postgresql.conf" <<CONF
port = $port
listen_addresses = '127.0.0.1'
unix_socket_directories = ''
max_connections = 200
CONF
$TEST_PG_CTL start

TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
