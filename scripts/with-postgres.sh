#!/usr/bin/env bash
# Runs a command beside a throwaway PostgreSQL on loopback, whose address is in TEST_DATABASE_URL.
set -euo pipefail

bin=$(pg_config --bindir)
folder=$(mktemp -d)
port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { console.log(String(s.address().port)); s.close(); })')

# PostgreSQL refuses to run as root.
as_owner=()
if [ "$(id -u)" = 0 ]; then
  chown postgres "$folder"
  as_owner=(runuser -u postgres --)
fi
pg() { (cd "$folder" && "${as_owner[@]}" "$bin/$1" -D "$folder/data" "${@:2}" >/dev/null); }
trap 'pg pg_ctl -m immediate stop; rm -rf "$folder"' EXIT

pg initdb -U postgres -A trust -E UTF8 --locale=C --no-sync
pg pg_ctl -w -l "$folder/log" -o "-p $port -k $folder -c listen_addresses=127.0.0.1 -c max_connections=200" start

TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
