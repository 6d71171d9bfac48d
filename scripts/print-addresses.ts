// Expo runs headless so that it starts without internet, and then prints no QR code itself.
import { networkInterfaces } from "node:os";
import { renderUnicodeCompact } from "uqr";

const PORT = 8081;

const addresses = Object.values(networkInterfaces())
  .flatMap((entries) => entries ?? [])
  .filter(({ family, internal }) => family === "IPv4" && !internal)
  .map(({ address }) => `exp://${address}:${PORT}`);

if (addresses[0])
  console.log(renderUnicodeCompact(addresses[0], { border: 2 }));
for (const address of addresses) console.log(`Expo Go: ${address}`);
console.log(`Browser: http://localhost:${PORT}`);
