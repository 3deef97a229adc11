import { execSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';

/** The server and coturn, on a network that stands for the internet. */
export const PUBLIC_IP = '203.0.113.1';
/** Network namespaces, each behind a router of its own. */
export const HOMES = ['home1', 'home2'];

/** Its router takes a new random port for each destination, so two homes cannot reach each other without a relay. */
const homeCommands = (home: string, index: number) => {
  const [router, lan] = [`router${index}`, `192.168.${index}`];
  return `
    ip netns add ${router}
    ip netns add ${home}
    ip link add name ${router} type veth peer name wan netns ${router}
    ip link set ${router} master internet up
    ip -n ${router} link add name lan type veth peer name eth0 netns ${home}
    ip -n ${router} address add 203.0.113.${10 + index}/24 dev wan
    ip -n ${router} address add ${lan}.1/24 dev lan
    ip -n ${router} link set wan up
    ip -n ${router} link set lan up
    ip netns exec ${router} sh -c 'echo 1 >/proc/sys/net/ipv4/ip_forward'
    ip netns exec ${router} nft 'table ip nat { chain out { type nat hook postrouting priority 100; oifname "wan" masquerade fully-random; }; }'
    ip -n ${home} address add ${lan}.2/24 dev eth0
    ip -n ${home} link set lo up
    ip -n ${home} link set eth0 up
    ip -n ${home} route add default via ${lan}.1`;
};

/** All of it goes with the namespace, so there is nothing to undo. */
export default function buildNetwork() {
  if (Object.keys(networkInterfaces()).length > 0)
    throw new Error('This would change the network of the machine itself. Run `npm run drill:calls`.');
  execSync(`
    set -e
    mount -t tmpfs none /run
    ip link set lo up
    ip link add name internet type bridge
    ip address add ${PUBLIC_IP}/24 dev internet
    ip link set internet up
    ${HOMES.map(homeCommands).join('')}`);
}
