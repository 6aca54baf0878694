/** The comment of four bytes above 127 marks the file as binary. */
const FILE_HEADER = '%PDF-1.4\n%éé\n';

/** Serializes the objects of a PDF in any order, and keeps only their offsets. */
export class PdfObjects {
  private readonly offsets: number[] = [];
  private readonly chunks: Uint8Array[] = [];
  private sizeBytes = 0;

  constructor() {
    this.appendChunk(FILE_HEADER);
  }

  /** The id of an object that is referred to before it is added. */
  reserveId(): number {
    return this.offsets.push(0);
  }

  /** Returns a reference to the new dictionary. */
  addDictionary(entries: string, id = this.reserveId()): string {
    return this.addObject(id, [`<< ${entries} >>`]);
  }

  /** Returns a reference to the new stream. */
  addStream(entries: string, content: Uint8Array): string {
    const dictionary = `<< ${entries} /Length ${content.length} >>`;
    return this.addObject(this.reserveId(), [`${dictionary}\nstream\n`, content, '\nendstream']);
  }

  /** Ends the file. `catalog` is a reference. */
  addTrailer(catalog: string): void {
    const entryCount = this.offsets.length + 1;
    const entries = this.offsets.map((offset) => `${String(offset).padStart(10, '0')} 00000 n \n`);
    this.appendChunk(
      `xref\n0 ${entryCount}\n0000000000 65535 f \n${entries.join('')}` +
        `trailer\n<< /Size ${entryCount} /Root ${catalog} >>\nstartxref\n${this.sizeBytes}\n%%EOF\n`,
    );
  }

  /** The bytes that were added since the previous call. */
  takeChunks(): Uint8Array[] {
    return this.chunks.splice(0);
  }

  private addObject(id: number, parts: readonly (string | Uint8Array)[]): string {
    this.offsets[id - 1] = this.sizeBytes;
    for (const part of [`${id} 0 obj\n`, ...parts, '\nendobj\n']) this.appendChunk(part);
    return `${id} 0 R`;
  }

  private appendChunk(part: string | Uint8Array): void {
    const chunk = typeof part === 'string' ? new TextEncoder().encode(part) : part;
    this.chunks.push(chunk);
    this.sizeBytes += chunk.length;
  }
}
