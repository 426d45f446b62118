#!/bin/bash
# Runs the interop tests in an isolated network. Arguments go to Jest.
# The files run one after another, because they share ports and SSDP.
set -euo pipefail
cd "$(dirname "$0")/../.."
exec bash test/interop/start-test-network.sh \
  node_modules/.bin/jest --selectProjects interop-node interop-ui --runInBand "$@"
