import type { SampleFile } from './sampleFiles'

/** 41° 29′ 58″, as the three fractions that EXIF stores. */
export const LATITUDE = Buffer.from('00000029000000010000001d000000010000003a00000001', 'hex')

const DIRECTORIES = [
  '4d4d 002a 00000008', // big-endian, with the first directory at 8
  '0002',
  '0112 0003 00000001 00060000', // orientation 6: turn it clockwise to view
  '8825 0004 00000001 00000026', // the GPS directory is at 38
  '00000000',
  '0002',
  '0001 0002 00000002 4e000000', // north
  '0002 0005 00000003 00000044', // the latitude is at 68
  '00000000',
]

/** The JPEG as a camera held upright writes it: lying on its side, with tags for the turn and the place. */
export function withCameraTags(jpeg: SampleFile): SampleFile {
  const exif = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(DIRECTORIES.join('').replaceAll(' ', ''), 'hex'),
    LATITUDE,
  ])
  const start = Buffer.of(0xff, 0xd8, 0xff, 0xe1, 0, exif.length + 2)
  return { ...jpeg, buffer: Buffer.concat([start, exif, jpeg.buffer.subarray(2)]) }
}
