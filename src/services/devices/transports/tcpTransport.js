import { DeviceError } from "../../../../core/devices/deviceError.js";

const CONNECT_MS = 4000;

const splitAddress = (address) => {
  const [host, port = 80] = address.split(":");
  return { host, port: Number(port) };
};

// A `close` carries the system's text in place of an Error.
const problemFor = (error, asksForLocalNetwork) => {
  const text = String(error?.message ?? error);
  if (/refused/i.test(text)) return "refused";
  // This is how iOS fails a socket of an app that was denied the local network.
  return asksForLocalNetwork && /no route to host/i.test(text)
    ? "localNetworkDenied"
    : "wrongNetwork";
};

/** TCP for devices. `createConnection({host, port})` is Node's, or one that behaves like it. */
export const createTcpTransport = ({ createConnection, clock, asksForLocalNetwork = false }) => ({
  connect: (address, onData, onDrop) =>
    new Promise((resolve, reject) => {
      const socket = createConnection({ ...splitAddress(address), connectTimeout: CONNECT_MS });
      let isOpen = false;
      let isClosed = false;

      const close = () => {
        isClosed = true;
        stopTimer();
        if (isOpen) socket.destroy();
      };
      const lose = (error) => {
        if (isClosed) return;
        close();
        if (isOpen) onDrop(new DeviceError("dropped", error));
        else reject(new DeviceError(problemFor(error, asksForLocalNetwork), error));
      };
      // While iOS shows its local network prompt, a connection neither opens nor fails. Android's
      // always ends, and one destroyed before it began would open later and never be closed.
      const stopTimer = clock.after(CONNECT_MS + 500, () => {
        lose(new Error("timed out"));
        if (asksForLocalNetwork) socket.destroy();
      });

      socket.on("error", lose);
      // After `end` the library forgets the socket, and a write would crash the app.
      socket.on("end", lose);
      socket.on("close", lose);
      socket.on("data", (bytes) => !isClosed && onData(bytes));
      socket.on("connect", () => {
        isOpen = true;
        if (isClosed) return close();
        stopTimer();
        socket.setNoDelay(true);
        return resolve({ write: (bytes) => void (!isClosed && socket.write(bytes)), close });
      });
    }),
});
