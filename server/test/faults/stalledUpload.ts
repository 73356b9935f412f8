import { request } from 'node:http';

import { onTestFinished } from 'vitest';

/** Sends the start of a multipart body to `url`, and never its end. */
export function startStalledUpload(url: string, sessionToken: string) {
  const upload = request(url, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${sessionToken}`,
      'content-type': 'multipart/form-data; boundary=boundary',
    },
  });
  upload.on('error', () => {});
  onTestFinished(() => void upload.destroy());

  upload.write(
    '--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.7\n',
  );
  return upload;
}
