import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import type { S3Config } from '../config.js';
import type { MediaStore } from './media-store.js';

export function createS3Client(config: S3Config): S3Client {
  const { endpoint, region, accessKeyId, secretAccessKey } = config;
  return new S3Client({
    endpoint,
    region,
    // Explicit credentials and defaults keep the SDK from querying an instance metadata service.
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    forcePathStyle: true,
    // Several S3-compatible servers reject the checksum headers that the SDK sends by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    maxAttempts: 2,
    requestHandler: { connectionTimeout: 3000, socketTimeout: 10_000 },
  });
}

export function createS3MediaStore(config: S3Config): MediaStore {
  const client = createS3Client(config);
  const getLocation = (fileName: string) => ({ Bucket: config.bucket, Key: fileName });
  return {
    async write(fileName, content) {
      await client.send(
        new PutObjectCommand({
          ...getLocation(fileName),
          Body: content,
          ContentType: 'image/jpeg',
        }),
      );
    },
    async read(fileName) {
      try {
        const { Body } = await client.send(new GetObjectCommand(getLocation(fileName)));
        return Body ? Buffer.from(await Body.transformToByteArray()) : null;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },
    async delete(fileName) {
      await client.send(new DeleteObjectCommand(getLocation(fileName)));
    },
  };
}
