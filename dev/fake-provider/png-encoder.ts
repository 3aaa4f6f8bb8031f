const SIGNATURE = [137, 80, 78, 71, 13, 10, 26, 10]
/** 8 bits a channel, RGB, and the default compression, filter and interlace methods. */
const RGB_FORMAT = [8, 2, 0, 0, 0]
const ZLIB_HEADER = [0x78, 0x01]
const NO_FILTER = 0
const ADLER_MODULUS = 65_521

export type Color = readonly [red: number, green: number, blue: number]

const CRC_TABLE = Array.from({ length: 256 }, (_, byte) => {
  let crc = byte
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? 0xedb88320 ^ (crc >>> 1) : crc >>> 1
  return crc
})

function encodeUint32(value: number): number[] {
  return [value >>> 24, (value >>> 16) & 255, (value >>> 8) & 255, value & 255]
}

function calculateCrc32(bytes: number[]): number {
  return ~bytes.reduce((crc, byte) => (CRC_TABLE[(crc ^ byte) & 255] ?? 0) ^ (crc >>> 8), -1)
}

function calculateAdler32(rows: number[][]): number {
  let low = 1
  let high = 0
  for (const row of rows) {
    for (const byte of row) {
      low = (low + byte) % ADLER_MODULUS
      high = (high + low) % ADLER_MODULUS
    }
  }
  return (high << 16) | low
}

function encodeChunk(type: string, data: number[]): number[] {
  const body = [...type].map((character) => character.charCodeAt(0)).concat(data)
  return encodeUint32(data.length).concat(body, encodeUint32(calculateCrc32(body)))
}

/** Stores each row as one uncompressed deflate block. */
function encodeZlibStream(rows: number[][]): number[] {
  const blocks = rows.map((row, index) => {
    const length = [row.length & 255, row.length >>> 8]
    const isLast = index === rows.length - 1
    return [Number(isLast), ...length, ...length.map((byte) => byte ^ 255)].concat(row)
  })
  return ZLIB_HEADER.concat(...blocks, encodeUint32(calculateAdler32(rows)))
}

/** Encodes a square PNG. `getColor` takes coordinates from 0 to 1. */
export function encodePng(size: number, getColor: (x: number, y: number) => Color): Uint8Array {
  const rows = Array.from({ length: size }, (_, y) => {
    const row = [NO_FILTER]
    for (let x = 0; x < size; x++) row.push(...getColor(x / size, y / size))
    return row
  })
  return new Uint8Array(
    SIGNATURE.concat(
      encodeChunk('IHDR', [...encodeUint32(size), ...encodeUint32(size), ...RGB_FORMAT]),
      encodeChunk('IDAT', encodeZlibStream(rows)),
      encodeChunk('IEND', []),
    ),
  )
}
