// A request body to go under `Content-Encoding: gzip`, from a browser or from Node.

export function gzipBody(json: string): Promise<ArrayBuffer | string> {
  const packed = new Blob([json]).stream().pipeThrough(new CompressionStream("gzip"));
  return new Response(packed).arrayBuffer();
}
