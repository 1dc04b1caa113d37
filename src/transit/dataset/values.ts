import * as v from 'valibot';
import { DAY_MINUTES } from '../clock';

export const text = v.pipe(v.string(), v.nonEmpty(), v.maxLength(400));
export const texts = v.array(text);
export const bilingual = v.object({ en: text, id: text });
export const whole = v.pipe(v.number(), v.integer(), v.minValue(0));
export const minutes = v.pipe(whole, v.maxValue(2 * DAY_MINUTES));
export const date = v.pipe(v.string(), v.isoDate());
