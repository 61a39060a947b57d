import { createFileStore } from "../fileStore";

const KEY = "users/1/draft/100% é+";

/** One directory whose writes and overwriting moves take two steps, as on a device. */
function createFileSystem() {
  const contents = new Map();
  const disk = { contents, remainingStepCount: Infinity };

  function runStep(step) {
    if (disk.remainingStepCount-- <= 0) throw new Error("The app was killed.");
    step();
  }

  class File {
    constructor(_directory, name) {
      this.name = decodeURIComponent(name);
    }
    get exists() {
      return contents.has(this.name);
    }
    textSync = () => contents.get(this.name);
    delete = () => contents.delete(this.name);
    write(text) {
      runStep(() => contents.set(this.name, text.slice(0, 1)));
      runStep(() => contents.set(this.name, text));
    }
    moveSync(destination) {
      runStep(destination.delete);
      runStep(() => {
        contents.set(destination.name, this.textSync());
        this.delete();
        this.name = destination.name;
      });
    }
  }

  class Directory {
    create() {}
    list = () => [...contents.keys()].map((name) => new File(this, name));
  }

  return { disk, fileSystem: { File, Directory, Paths: {} } };
}

test("a key with slashes and percent signs is listed unchanged", async () => {
  const store = createFileStore(createFileSystem().fileSystem);

  await store.setItem(KEY, "value");

  expect(await store.getAllKeys()).toEqual([KEY]);
});

test("removing a value leaves no file", async () => {
  const { disk, fileSystem } = createFileSystem();
  const store = createFileStore(fileSystem);
  await store.setItem(KEY, "value");

  await store.removeItem(KEY);

  expect(disk.contents.size).toBe(0);
});

test.each([0, 1, 2, 3, 4, 5])(
  "a crash after write step %d leaves a whole value",
  async (stepCount) => {
    const { disk, fileSystem } = createFileSystem();
    const store = createFileStore(fileSystem);
    await store.setItem(KEY, "old value");

    disk.remainingStepCount = stepCount;
    await expect(store.setItem(KEY, "new value")).rejects.toThrow("killed");
    disk.remainingStepCount = Infinity;

    expect(await createFileStore(fileSystem).getItem(KEY)).toMatch(/^(old|new) value$/);
  },
);
