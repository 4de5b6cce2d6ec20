import { toPermissionStatus } from '../../src/device/toPermissionStatus';

it.each`
  situation                                  | status            | granted  | canAskAgain | expected
  ${'a granted permission'}                  | ${'granted'}      | ${true}  | ${true}     | ${'granted'}
  ${'iOS before the first prompt'}           | ${'undetermined'} | ${false} | ${true}     | ${'requestable'}
  ${'Android 13 before the first prompt'}    | ${'denied'}       | ${false} | ${true}     | ${'requestable'}
  ${'a final refusal'}                       | ${'denied'}       | ${false} | ${false}    | ${'denied'}
  ${'Android with notifications turned off'} | ${'denied'}       | ${true}  | ${true}     | ${'denied'}
`('reports $situation as $expected', ({ status, granted, canAskAgain, expected }) => {
  expect(toPermissionStatus({ status, granted, canAskAgain })).toBe(expected);
});
