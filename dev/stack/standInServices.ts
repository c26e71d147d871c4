/** A local HTTP service that takes the role of one that the operator provides in production. */
export interface StandInService {
  name: string;
  /** Runs in the repository's root, and must listen on 127.0.0.1 at the PORT variable. */
  command: string;
  /** The server's setting that receives the service's address. */
  urlSetting: string;
  otherSettings?: Record<string, string>;
  /** Runs once the service answers. */
  initialize?(url: string): Promise<void>;
}

const S3_BUCKET = 'classmark';

async function createBucket(endpointUrl: string): Promise<void> {
  const response = await fetch(`${endpointUrl}/${S3_BUCKET}`, { method: 'PUT' });
  if (!response.ok) {
    throw new Error(`Creating bucket ${S3_BUCKET} returned status ${response.status}`);
  }
}

export const STAND_IN_SERVICES: StandInService[] = [
  {
    name: 's3',
    command: 'python -m moto.server --host 127.0.0.1 --port $PORT',
    urlSetting: 'S3_ENDPOINT_URL',
    otherSettings: {
      S3_BUCKET,
      S3_REGION: 'us-east-1',
      S3_ACCESS_KEY_ID: 'development',
      S3_SECRET_ACCESS_KEY: 'development',
    },
    initialize: createBucket,
  },
  {
    name: 'model',
    command: 'tsx dev/services/model/main.ts',
    urlSetting: 'MODEL_BASE_URL',
    otherSettings: { MODEL_NAME: 'development-sample' },
  },
  {
    name: 'isbn',
    command: 'tsx dev/services/isbnLookup/main.ts',
    urlSetting: 'ISBN_LOOKUP_URL',
    otherSettings: { ISBN_LOOKUP_REQUESTS_PER_SECOND: '50' },
  },
];
