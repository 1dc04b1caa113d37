import { parse as parseNextStep } from '@bacons/xcode/json';
import { XMLParser } from 'fast-xml-parser';
import { readFileSync } from 'node:fs';
import { parse as parsePlist } from 'plist';

export const readText = file => readFileSync(file, 'utf8');
export const readJson = file => JSON.parse(readText(file));
export const readPlist = file => parsePlist(readText(file));
export const readXcodeProject = file => parseNextStep(readText(file));
/** A .strings file is the inside of a dictionary, in the syntax of an Xcode project. */
export const readStrings = file => parseNextStep(`{${readText(file)}}`);

const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

/** Gives the root element. Attributes are strings without their prefix, and children are arrays by tag. */
export const readXml = (file, tag) => xml.parse(readText(file), true)[tag][0];
