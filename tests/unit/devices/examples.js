// Messages from the makers' documents, from real receivers' logs, or built from published tables.
import { hex } from "../../support/devices.js";

export const RACEBOX_FROM_MAKER = hex(`B5 62 FF 01 50 00 A0 E7 0C 07 E6 07 01 0A 08 33 08 37 19 00
  00 00 2A AD 4D 0E 03 01 EA 0B C6 93 E1 0D 3B 37 6F 19 61 8C 09 00 0F 01 09 00 9C 03 00 00 2C 07
  00 00 23 00 00 00 00 00 00 00 D0 00 00 00 88 A9 DD 00 2C 01 00 59 FD FF 71 00 CE 03 2F FF 56 00
  FC FF 06 DB`);

export const RACEBOX_MOVING = hex(`B5 62 FF 01 50 00 18 04 03 22 E8 07 06 0F 0E 1E 05 37 1E 00 00
  00 10 B6 FD FF 03 01 EA 0E 3E D4 6D B7 80 5A CE 15 C8 20 03 00 C8 9D 03 00 58 02 00 00 4C 04 00
  00 C8 AF 00 00 10 C0 9C 01 96 00 00 00 40 9C 00 00 78 00 00 D0 AE FC 60 04 DE 03 96 00 B5 FF 3C
  F6 D2 D9`);

export const NAV_PVT_FRAME = hex(`B5 62 01 07 5C 00 80 49 5F 1D E5 07 0B 0C 10 34 2E 37 20 00 00 00
  07 C3 FB FF 03 01 EA 14 3D 2A AA FE CD ED DB 1F D4 4F 01 00 70 92 00 00 D0 12 00 00 FF 14 00 00
  CA FF FF FF 3A 00 00 00 39 00 00 00 50 00 00 00 34 6F 73 00 34 02 00 00 3E 1B E5 00 75 00 00 00
  EE 13 4F 2F 00 00 00 00 00 00 00 00 21 69`);

export const NMEA_MOVING = [
  "$GPRMC,143306.50,A,5546.82983,N,02334.72123,E,30.324,221.16,091209,,,A*52",
  "$GPVTG,221.16,T,,M,30.324,N,56.191,K,A*37",
  "$GPGGA,143306.50,5546.82983,N,02334.72123,E,1,09,1.26,128.9,M,26.9,M,,*50",
  "$GPGSA,A,3,32,09,19,11,14,03,22,06,26,,,,3.25,1.26,2.99*05",
];

export const NMEA_MIDNIGHT = [
  "$GNRMC,235959.90,A,3635.07072,N,12145.23406,W,87.473,270.50,311224,,,A*53",
  "$GNGGA,000000.00,3635.07074,N,12145.23708,W,1,12,0.80,237.0,M,-32.0,M,,*7B",
  "$GNRMC,000000.00,A,3635.07074,N,12145.23708,W,87.473,270.50,010125,,,A*50",
];

export const HSFZ_ENGINE_SPEED = hex("000000040002 F412010C 000000060001 12F4410C5FA0");

export const EXLAP_STREAM =
  '<Status><Init/></Status><Rsp id="2"><UrlList><Match url="VehicleSpeed"/><Match url="EngineSpeed"/></UrlList></Rsp><Rsp id="3"/>' +
  '<Dat url="VehicleSpeed" timeStamp="2012-09-13T10:11:00.534Z"><Abs name="VehicleSpeed" val="100.34"/></Dat>';

const RACECAPTURE_CHANNELS = `Interval:ms Utc:ms ElapsedTime:Min Battery:Volts AccelX:G AccelY:G
  AccelZ:G Yaw:Deg/Sec Pitch:Deg/Sec Roll:Deg/Sec Gsum:G GsumMax:G GsumPct:% Latitude:Degrees
  Longitude:Degrees Speed:mph Altitude:ft GPSSats: GPSQual: GPSDOP: LapCount: LapTime:Min Sector:
  SectorTime:Min PredTime:Min CurrentLap: Distance:mi SessionTime:Min`;

export const raceCaptureList = (channels) =>
  JSON.stringify({
    meta: channels.map((entry) => ({ nm: entry.split(":")[0], ut: entry.split(":")[1] })),
  });

export const RACECAPTURE_LINES = [
  raceCaptureList(RACECAPTURE_CHANNELS.split(/\s+/)),
  '{"s":{"t":0,"d":[0,0,0.0,0.0,0.0,0.0,-1.0,0,0,0,1.0,1.0,100,0.0,0.0,0.0,0.0,0,0,0.0,0,0.0,-1,0.0,0.0,0,0.0,0.0,268435455]}}',
  '{"s":{"t":600100,"d":[601300,1718461805000,0.5012,36.584512,-121.753901,100.66,777.6,11,2,1.2,3,1.5083,1,0.4821,4,0.7345,6.1002,251650055]}}',
  '{"s":{"t":600120,"d":[601320,1718461805020,0.5015,-0.85,1.12,-0.99,-25,1,2,1.41,1.52,93,8183]}}',
];

export const crlf = (lines) => Buffer.from(lines.map((line) => `${line}\r\n`).join(""));
