import { randomUUID } from 'node:crypto';
import { AwsClient } from 'aws4fetch';

/** `http://KEY:SECRET@HOST:PORT` */
const s3Url = process.env.TEST_S3_URL;

export const hasS3 = Boolean(s3Url);

/** A new, empty bucket on the tests' S3 server. */
export async function createBucket() {
  const { origin, username: accessKeyId, password: secretAccessKey } = new URL(s3Url);
  const settings = { url: `${origin}/test-${randomUUID()}`, accessKeyId, secretAccessKey };
  const client = new AwsClient({ ...settings, service: 's3', region: 'us-east-1' });
  const response = await client.fetch(settings.url, { method: 'PUT' });
  if (!response.ok) throw new Error(`The bucket was not made: ${await response.text()}`);
  return settings;
}
