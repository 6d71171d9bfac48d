import { createDisk } from "./memory-storage";

export default createDisk();
