const API_PORT = 8000;
const PREVIEW_PORT = 8001;
const FIRST_STAND_IN_PORT = 8002;
const METRO_PORT = 8081;
const MAX_PORT_OFFSET = 50_000;

interface DevelopmentPorts {
  api: number;
  preview: number;
  firstStandIn: number;
  metro: number;
}

export function getDevelopmentPorts(): DevelopmentPorts {
  const setting = process.env.PORT_OFFSET || '0';
  const offset = Number(setting);
  if (!Number.isInteger(offset) || offset < 0 || offset > MAX_PORT_OFFSET) {
    throw new Error(`PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}, got ${setting}`);
  }
  return {
    api: API_PORT + offset,
    preview: PREVIEW_PORT + offset,
    firstStandIn: FIRST_STAND_IN_PORT + offset,
    metro: METRO_PORT + offset,
  };
}
