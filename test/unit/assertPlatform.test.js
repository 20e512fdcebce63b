import { assertPlatform } from '../../context/assertPlatform';

test('an incomplete platform is refused with the name of the missing method', () => {
  const platform = { assets: { readText: () => '' } };

  expect(() => assertPlatform(platform)).toThrow('platform.assets.readBase64 is not a function');
});
