type PathSegment = string | { uri: string };

function joinPath(segments: PathSegment[]): string {
  return segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri.slice(0, -1))).join('/');
}

/** Stands in for expo-file-system. As there, a directory's URI ends in a slash and a missing file throws. */
export function createFileSystemDouble(contentByUri: Map<string, Uint8Array>) {
  const openHandleUris = new Set<string>();
  const createdDirectoryUris = new Set<string>();

  function getContent(uri: string): Uint8Array {
    const content = contentByUri.get(uri);
    if (!content) throw new Error(`file ${uri} does not exist`);
    return content;
  }

  class Directory {
    uri: string;

    constructor(...segments: PathSegment[]) {
      this.uri = `${joinPath(segments)}/`;
    }

    get exists() {
      return [...createdDirectoryUris, ...contentByUri.keys()].some((uri) => uri.startsWith(this.uri));
    }

    create({ idempotent = false } = {}) {
      if (this.exists && !idempotent) throw new Error(`directory ${this.uri} already exists`);
      createdDirectoryUris.add(this.uri);
    }

    delete() {
      if (!this.exists) throw new Error(`directory ${this.uri} does not exist`);
      createdDirectoryUris.delete(this.uri);
      for (const uri of contentByUri.keys()) if (uri.startsWith(this.uri)) contentByUri.delete(uri);
    }
  }

  class File {
    uri: string;

    constructor(...segments: PathSegment[]) {
      this.uri = joinPath(segments);
    }

    get name() {
      return decodeURIComponent(this.uri).split('/').at(-1);
    }

    get parentDirectory() {
      return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
    }

    get size() {
      return contentByUri.get(this.uri)?.length ?? null;
    }

    async copy(destination: File) {
      const { parentDirectory } = destination;
      if (!parentDirectory.exists) throw new Error(`directory ${parentDirectory.uri} does not exist`);
      destination.create();
      contentByUri.set(destination.uri, getContent(this.uri));
    }

    async move(destination: File) {
      await this.copy(destination);
      contentByUri.delete(this.uri);
    }

    create() {
      if (contentByUri.has(this.uri)) throw new Error(`file ${this.uri} already exists`);
      contentByUri.set(this.uri, new Uint8Array());
    }

    delete() {
      if (!contentByUri.delete(this.uri)) throw new Error(`file ${this.uri} does not exist`);
    }

    open() {
      openHandleUris.add(this.uri);
      const content = getContent(this.uri);
      return {
        offset: 0,
        async readBytes(maxByteCount: number) {
          return content.slice(this.offset, this.offset + maxByteCount);
        },
        writeBytes: async (bytes: Uint8Array) =>
          void contentByUri.set(this.uri, Uint8Array.from([...getContent(this.uri), ...bytes])),
        close: () => void openHandleUris.delete(this.uri),
      };
    }
  }

  const Paths = {
    cache: new Directory('file:///var/app/Caches'),
    document: new Directory('file:///var/app/Documents'),
  };
  return { Directory, File, Paths, openHandleUris };
}
