import { findLanAddress } from "../lanAddress";

const loopback = { family: "IPv4", internal: true, address: "127.0.0.1" };

test("skips loopback, IPv6 and container interfaces", () => {
  const interfaces = {
    lo: [loopback],
    docker0: [{ family: "IPv4", internal: false, address: "198.51.100.1" }],
    wlan0: [
      { family: "IPv6", internal: false, address: "2001:db8::1" },
      { family: "IPv4", internal: false, address: "192.0.2.7" },
    ],
  };

  expect(findLanAddress(interfaces)).toBe("192.0.2.7");
});

test("finds no address on a computer with no network", () => {
  expect(findLanAddress({ lo: [loopback] })).toBeUndefined();
});
