import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatCoordinates, readCoordinates } from './coordinates';

const near = (lat: number, lng: number) => ({ point: { lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) } });

it.each([
  ['48.8584, 2.2945', 48.8584, 2.2945],
  ['48.8584,2.2945', 48.8584, 2.2945],
  [' 48.8584\t2.2945\n', 48.8584, 2.2945],
  ['(48.8584, 2.2945)', 48.8584, 2.2945],
  ['48.8584 / 2.2945', 48.8584, 2.2945],
  ['+48.8584+002.2945', 48.8584, 2.2945],
  ['geo:48.8584,2.2945', 48.8584, 2.2945],
  ['\u202a48.8584, 2.2945\u202c', 48.8584, 2.2945],
  ['４８．８５８４，２．２９４５', 48.8584, 2.2945],
  ['48, 2', 48, 2],
  ['48,-2', 48, -2],
  ['−22.9519, –43.2105', -22.9519, -43.2105],
  ['48,8584 2,2945', 48.8584, 2.2945],
  ['48,8584, 2,2945', 48.8584, 2.2945],
  ['48,8584; 2,2945', 48.8584, 2.2945],
  ['48,8584,2,2945', 48.8584, 2.2945],
  ['-22,9519,-43,2105', -22.9519, -43.2105],
  ['22.9519° S, 43.2105° W', -22.9519, -43.2105],
  ['22,9519°s 43,2105°w', -22.9519, -43.2105],
  ['S22.9519 W43.2105', -22.9519, -43.2105],
  ['2.2945E 48.8584N', 48.8584, 2.2945],
  ['Lat: 48.8584, Long: 2.2945', 48.8584, 2.2945],
  ['longitude=2.2945 latitude=-48.8584', -48.8584, 2.2945],
  [`48°51'30.2"N 2°17'40.2"E`, 48.8584, 2.2945],
  ['48° 51′ 30.2″ N, 2° 17′ 40.2″ E', 48.8584, 2.2945],
  ['48º51’30,2” N 2º17’40,2’’ E', 48.8584, 2.2945],
  ['48 51 30.2 N 2 17 40.2 E', 48.8584, 2.2945],
  ['48:51:30.2N 2:17:40.2E', 48.8584, 2.2945],
  ['N 48° 51.504 E 002° 17.670', 48.8584, 2.2945],
  ['48 51.504, 2 17.670', 48.8584, 2.2945],
  [`51°30'N 0°W`, 51.5, 0],
  [`-0°30', -0°15'`, -0.5, -0.25],
  ['geo:48.2,16.37?z=17', 48.2, 16.37],
  ['GEO:48.2,16.37,183;u=35', 48.2, 16.37],
  ['geo:0,0?q=-48.2,16.37(The+bakery)', -48.2, 16.37],
  ['geo:1.5,1.5?q=48.2,16.37', 48.2, 16.37],
  ['https://www.google.com/maps/@48.2,-16.37,17z', 48.2, -16.37],
  ['https://www.google.co.uk/maps/place/Park/@1.5,1.5,17z/data=!3d2.5!4d2.5!3m5!8m2!3d48.2!4d16.37!16s', 48.2, 16.37],
  ["https://www.google.com/maps/place/48%C2%B051'30.2%22N+2%C2%B017'40.2%22E/@1.5,1.5,17z", 48.8584, 2.2945],
  ['https://www.google.com/maps/search/48.2,+16.37?entry=tts', 48.2, 16.37],
  ['https://www.google.com/maps/search/?api=1&query=48.2%2C16.37', 48.2, 16.37],
  ['Dropped pin\nmaps.google.com/?ll=1.5,1.5&q=48.2,16.37', 48.2, 16.37],
  ['https://maps.apple.com/?ll=48.2,16.37&q=12,%2014%20High%20Street&sll=1.5,1.5', 48.2, 16.37],
  ['https://maps.apple.com/place?center=1.5,1.5&coordinate=48.2%2C16.37&name=Pin', 48.2, 16.37],
  ['https://www.openstreetmap.org/?mlat=48.2&mlon=16.37#map=17/1.5/1.5', 48.2, 16.37],
  ['https://www.openstreetmap.org/#map=17/-48.2/16.37&layers=N', -48.2, 16.37],
  ['90, -180', 90, -180],
])('reads %j', (typed, lat, lng) => {
  expect(readCoordinates(typed)).toEqual(near(lat, lng));
});

it.each([
  ['48,85', /decimal mark or a separator/],
  ['48,85,2', /decimal mark or a separator/],
  ['48 51 2', /where the latitude ends/],
  [`48°51'`, /latitude and a longitude/],
  ['40.4 N 3.7 O', /east in some languages and west in others/],
  ['-33.86 S, 151.21 E', /minus sign together with/],
  ['48.8 N, 2.2 S', /north or south, and the other east or west/],
  [`48°61'N 2°17'E`, /below 60/],
  ['151.21, -33.86', /^Latitude must be a number between -90 and 90\.$/],
  ['48.8, 181', /^Longitude must be a number between -180 and 180\.$/],
  ['https://maps.example/@48.8,2.2', /Only links from/],
  ['https://yandex.example/maps/?ll=16.37,48.2', /Only links from/],
  ['https://maps.app.goo.gl/AbC123', /short link/],
  ['https://maps.apple/p/AbC123', /short link/],
  ['osm.org/go/0EEQjE--', /short link/],
  ['https://maps.apple.com/?q=bakery%2', /holds no coordinates/],
  ['geo:0,0?q=High+Street', /holds no coordinates/],
  ['geo:98.2,16.37', /^Latitude must/],
  ['48.8584', /latitude and a longitude/],
  ['48.8, 2.2, 17', /latitude and a longitude/],
  ['48.8584 2,2945', /latitude and a longitude/],
  ['Behind the bakery', /latitude and a longitude/],
  ['', /latitude and a longitude/],
])('refuses %j and names the cause', (typed, cause) => {
  expect(readCoordinates(typed)).toEqual({ problem: expect.stringMatching(cause) });
});

it('reads back whatever it writes', () => {
  const within = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });
  const property = fc.property(within(90), within(180), (lat, lng) => {
    expect(readCoordinates(formatCoordinates({ lat, lng }))).toEqual(near(lat, lng));
  });
  fc.assert(property, { seed: 7 });
});
