import { getHandAngle } from './clockTime';

const listAngles = (time) => ['hour', 'minute', 'second'].map((hand) => getHandAngle(hand, Date.parse(`${time}Z`)));

test.each([
  ['2027-01-10T00:00:00', [0, 0, 0]],
  ['2027-01-10T15:00:00', [90, 0, 0]],
  ['2027-01-10T06:30:30.500', [195.25, 183.05, 183]],
  ['1969-12-31T21:00:00', [270, 0, 0]],
])('at %s the hands are at %j degrees', (time, expectedAngles) => {
  expect(listAngles(time)).toEqual(expectedAngles.map((angle) => expect.closeTo(angle, 1)));
});
