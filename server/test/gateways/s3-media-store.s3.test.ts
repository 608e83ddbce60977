import { randomUUID } from 'node:crypto';
import { CreateBucketCommand, DeleteBucketCommand, ListObjectsV2Command } from '@aws-sdk/client-s3';
import { afterAll } from 'vitest';
import { parseS3Config } from '../../src/config.js';
import { createS3Client, createS3MediaStore } from '../../src/gateways/s3-media-store.js';
import { testMediaStoreContract } from './media-store-contract.js';

// Needs S3_ENDPOINT, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY of a local S3 server.
const config = parseS3Config({ ...process.env, S3_BUCKET: `pawflare-test-${randomUUID()}` });
const bucket = { Bucket: config.bucket };
const client = createS3Client(config);
const store = createS3MediaStore(config);

await client.send(new CreateBucketCommand(bucket));
afterAll(async () => {
  const { Contents = [] } = await client.send(new ListObjectsV2Command(bucket));
  await Promise.all(Contents.map(({ Key }) => store.delete(Key)));
  await client.send(new DeleteBucketCommand(bucket));
});

testMediaStoreContract(store, createS3MediaStore({ ...config, secretAccessKey: 'wrong' }));
