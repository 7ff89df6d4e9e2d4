import { parseBlotLink } from '../../src/blot/blotLinks';

test.each([
  ['blotling://today', { blotNumber: 372 }],
  ['BLOTLING://today/?source=widget', { blotNumber: 372 }],
  ['blotling://blot/0123', { blotNumber: 123 }],
  ['blotling://blot/r-7k2q9/', { randomSeed: 'R-7K2Q9' }],
  ['blotling://blot/', { errorCode: 'empty' }],
  ['blotling://blot/1e2', { errorCode: 'notInteger' }],
  ['blotling://todays', null],
  ['blotling://blot/1/2', null],
  ['http://localhost:8081/blot/5', null],
])('parses %s as %j', (url, expected) => {
  expect(parseBlotLink(url, 372)).toEqual(expected);
});
