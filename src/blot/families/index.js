/**
 * The seven ways in which ink meets the page. A family has:
 * - `name`;
 * - `minEdgeLength`, in page units: a candidate with a shorter edge has too few features;
 * - `createSkeleton(random, axis)`, which returns the curves of the body;
 * - `addFeatures(context)`, which stamps into `context.field` and returns droplets.
 *
 * In the constants of families, features and stages, a pair is a `[minimum, maximum]` range, and a
 * length or radius is in field units.
 */
import { blown } from './blown';
import { dripped } from './dripped';
import { folded } from './folded';
import { pooled } from './pooled';
import { smeared } from './smeared';
import { splashed } from './splashed';
import { trailed } from './trailed';

export const FAMILIES = [pooled, blown, splashed, dripped, trailed, smeared, folded];
