import { type ReactNode, useImperativeHandle, useRef } from 'react';

import { encodeJpeg } from './browserFilePicker';
import type { Camera, ViewfinderProps } from '../../../mobile/src/shared/services/files';
import { createStoredPermission } from '../fakes/createStoredPermission';

const RECEIPT_ROWS = [
  ['Trattoria Verde', ''],
  ['', ''],
  ['Margherita', '11.50'],
  ['Risotto', '14.00'],
  ['Green salad', '8.50'],
  ['Lemonade', '6.00'],
  ['', ''],
  ['Subtotal', '40.00'],
  ['Tax', '3.20'],
  ['TOTAL', '43.20'],
].map(
  ([label, amount], index) => `
    <text x="190" y="${290 + index * 70}">${label}</text>
    <text x="710" y="${290 + index * 70}" text-anchor="end">${amount}</text>`,
);

const RECEIPT_IMAGE_URI = `data:image/svg+xml,${encodeURIComponent(`
  <svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" font-family="monospace" font-size="38">
    <rect width="900" height="1200" fill="#4A3B2E" />
    <rect x="150" y="170" width="600" height="860" fill="#F4F1EA" />
    ${RECEIPT_ROWS.join('')}
  </svg>`)}`;

function Viewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps): ReactNode {
  const imageRef = useRef(new Image());
  useImperativeHandle(ref, () => ({ capturePhoto: () => encodeJpeg(imageRef.current) }));

  return (
    <img
      ref={imageRef}
      src={RECEIPT_IMAGE_URI}
      alt=""
      onLoad={onReady}
      onError={onError}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        filter: isTorchOn ? 'none' : 'brightness(0.85)',
      }}
    />
  );
}

/** A fake camera whose preview and photos show `RECEIPT_IMAGE_URI`. */
export const browserCamera: Camera = { permission: createStoredPermission('camera'), Viewfinder };
