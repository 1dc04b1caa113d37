import * as v from 'valibot';
import { ADDRESSES } from '../../scripts/phone/bundle';
import { behaviourSchema } from '../server/behaviour';
import { releasedFile, versionOfRelease } from '../server/hosted';

const FOLDER = `${ADDRESSES.SAMBUNG_DATASET_URL}/`;

/** The two hosts that a checked bundle names, in memory. */
export class Hosts {
  reachable = false;
  /** The body of each feedback post. */
  posted: string[] = [];
  /** Requests to any other address, or made with no network. */
  strays: string[] = [];
  private behaviour = v.parse(behaviourSchema, {});

  /** Puts out the bundled dataset under the next version, and gives that version. */
  publish = (): string => versionOfRelease(++this.behaviour.datasetRelease);

  get(url: string): Buffer | undefined {
    if (this.reachable && url.startsWith(FOLDER)) {
      return releasedFile(url.slice(FOLDER.length), this.behaviour);
    }
    this.strays.push(url);
  }

  post(url: string, body: string) {
    if (this.reachable && url === ADDRESSES.SAMBUNG_FEEDBACK_URL) this.posted.push(body);
    else this.strays.push(url);
  }
}
