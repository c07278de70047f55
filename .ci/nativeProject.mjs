import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';
import { strFromU8, unzipSync } from 'fflate';

const GENERATED_DIRECTORIES = ['android', 'ios', 'dist'];

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (tagName) => ['uses-permission', 'meta-data'].includes(tagName),
});

function parseManifest(xml) {
  return xmlParser.parse(xml).manifest;
}

/** Returns a library's source manifest, and those in the .aar files that it ships. */
function readLibraryManifests(libraryDirectory) {
  return readdirSync(libraryDirectory, { recursive: true }).flatMap((fileName) => {
    const filePath = path.join(libraryDirectory, fileName);
    if (fileName === 'src/main/AndroidManifest.xml') return [parseManifest(readFileSync(filePath))];
    if (!fileName.endsWith('.aar')) return [];
    return [parseManifest(strFromU8(unzipSync(readFileSync(filePath))['AndroidManifest.xml']))];
  });
}

/** A copy of a workspace, in which `expo prebuild` can run without changing the work tree. */
export class NativeProject {
  /** A parent of `directory` must contain the repository's node_modules. */
  constructor(workspace, directory, variables = {}) {
    this.directory = directory;
    this.variables = variables;
    cpSync(workspace, directory, {
      recursive: true,
      filter: (source) => !GENERATED_DIRECTORIES.includes(path.relative(workspace, source)),
    });
  }

  runTool(toolName, toolArguments) {
    return execFileSync(path.resolve('node_modules/.bin', toolName), toolArguments, {
      cwd: this.directory,
      env: { ...process.env, ...this.variables },
      encoding: 'utf8',
      stdio: 'pipe',
    });
  }

  runPrebuild() {
    this.runTool('expo', ['prebuild', '--no-install']);
  }

  readFile(filePath) {
    return readFileSync(path.join(this.directory, filePath), 'utf8');
  }

  readManifest(sourceSet) {
    return parseManifest(this.readFile(`android/app/src/${sourceSet}/AndroidManifest.xml`));
  }

  readPlist(fileName) {
    return plist.default.parse(this.readFile(`ios/Cocuyo/${fileName}`));
  }

  /** Returns the name and the Android source directories of each autolinked package. */
  getLinkedPackages(platform) {
    const [{ modules }, { dependencies }] = ['resolve', 'react-native-config'].map((command) =>
      JSON.parse(
        this.runTool('expo-modules-autolinking', [command, '--platform', platform, '--json']),
      ),
    );
    return [
      ...modules.map(({ packageName, projects = [] }) => ({
        name: packageName,
        androidDirectories: projects.map(({ sourceDir }) => sourceDir),
      })),
      ...Object.values(dependencies).map(({ name, platforms: { android } }) => ({
        name,
        androidDirectories: android ? [android.sourceDir] : [],
      })),
    ];
  }

  /** Merges as Gradle does, but without the libraries that Gradle downloads from Maven. */
  getMergedPermissions() {
    const libraryManifests = this.getLinkedPackages('android')
      .flatMap(({ androidDirectories }) => androidDirectories)
      .flatMap(readLibraryManifests);
    const permissions = new Set();
    // The app's manifest comes last, because it has the highest priority.
    for (const manifest of [...libraryManifests, this.readManifest('main')]) {
      for (const { name, node } of manifest['uses-permission'] ?? []) {
        if (node === 'remove') permissions.delete(name);
        else permissions.add(name);
      }
    }
    return [...permissions].sort();
  }
}
