/** The URIs of the files that exist. */
export const disk = new Set();

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get contents() {
    return [...disk].filter((uri) => uri === this.uri || uri.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.contents.length > 0;
  }
  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    this.contents.forEach((uri) => disk.delete(uri));
  }
}

// As much of expo-file-system as the app uses: `jest.mock('expo-file-system', () => require(…))`.
export const Paths = { cache: 'file:///cache', document: 'file:///documents' };

export class Directory extends Entry {
  create() {}
}

export class File extends Entry {
  static downloadFileAsync = jest.fn(async (_url, file) => void disk.add(file.uri));
  async copy(target) {
    disk.add(target.uri);
  }
}
