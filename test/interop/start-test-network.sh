#!/bin/bash
# Usage: start-test-network.sh COMMAND [ARGUMENT...]
# Runs COMMAND in a network namespace without an external link, so that no SSDP
# packet reaches a real LAN. It needs no root. Every process that COMMAND starts
# ends with it. TEST_NETWORK_ADDRESS holds the namespace's address.
set -euo pipefail
export PATH=$PATH:/usr/sbin

if [ "${1:-}" != --configure ]; then
  exec unshare --map-root-user --net --pid --fork --kill-child --mount-proc \
    bash "$0" --configure "$@"
fi
shift

if [ $$ != 1 ] || [ -n "$(ip -oneline link show up)" ]; then
  echo "$0: --configure requires PID 1 of a new network namespace" >&2
  exit 1
fi

export TEST_NETWORK_ADDRESS=10.77.0.1
unset http_proxy https_proxy all_proxy HTTP_PROXY HTTPS_PROXY ALL_PROXY

# libupnp cannot bind a tentative IPv6 address, and moves to another port while
# its own has a connection in TIME_WAIT.
echo 0 >/proc/sys/net/ipv6/conf/default/accept_dad
echo 0 >/proc/sys/net/ipv4/tcp_max_tw_buckets

# libupnp rejects the loopback interface, so both ends of a veth pair stay here.
ip link add veth0 type veth peer name veth1
ip address add "$TEST_NETWORK_ADDRESS/24" dev veth0
for interface in lo veth0 veth1; do
  ip link set "$interface" up
done
ip route add 239.0.0.0/8 dev veth0
timeout 10 bash -c \
  'until ip -6 address show dev veth0 -tentative | grep -q inet6; do sleep 0.1; done'

# This shell stays as PID 1, which reaps orphaned processes.
"$@" &
wait $!
