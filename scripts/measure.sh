#!/usr/bin/env bash
# Builds, then runs the benchmark or the faults: beside a PostgreSQL where one is installed.
set -euo pipefail

npm run --silent build >&2
if [ -x "$(pg_config --bindir 2>/dev/null)/initdb" ]; then
  exec scripts/with-postgres.sh tsx "$@"
fi
exec tsx "$@"
