/** What drivers ask, in their own words, under the id of the page that answers it. */
export const QUESTIONS = {
  "getting-started": `how to use the app, tutorial, beginner, first time, quick start, start timing,
    works offline, need internet`,
  mounting: `where to put the phone, phone too hot, battery drain, suction cup, landscape or
    portrait, phone in pocket`,
  hardware: `what to buy, phone gps good enough, need an external gps, supported devices, more
    accurate times`,
  tracks: `track not listed, cannot find my track, track missing, add a track, create a new track,
    wrong layout, autocross`,
  "track-lines": `move the start line, finish line in the wrong place, add sectors, change sectors,
    rename a track, delete a track`,
  permissions: `location permission, location access denied, bluetooth permission, camera
    permission, microphone`,
  settings: `kph or mph, change units, speed units, dark mode, rename my car, language, app version`,
  "session-setup": `start a session, choose the reference lap, compare against my best, timing not
    allowed, hide lap times, choose my car`,
  "live-timer": `what is delta, delta not showing, no delta, delta wrong, delta jumps, red and green,
    predicted lap time, cannot stop the session, stop button not working, end session, stop recording`,
  voice: `no sound, cannot hear, voice not working, bluetooth headphones, too quiet, turn off the
    voice, music, beeps, talks too much`,
  "missing-laps": `no laps, laps not counted, lap not recorded, laps not detected, timer did not
    start, invalid lap, lap times wrong`,
  replay: `demo mode, try it at home, test without driving`,
  devices: `bluetooth disconnects, device drops out, connected but no data, device status, update rate`,
  "adding-a-device": `pair a device, device not found, cannot connect, bluetooth not working, scan
    finds nothing`,
  "gnss-receiver": `external gps, 10hz, 25hz, low gps rate, connect racebox`,
  "obd-adapter": `obd not connecting, no rpm, engine data, veepeak, obdlink, vgate`,
  "action-camera": `gopro not connecting, insta360, dji`,
  "session-summary": `see my lap times, optimal lap, sector times, where am I losing time`,
  analysis: `compare two laps, speed graph, racing line, braking points, compare with a friend`,
  "log-files": `export csv, import from another app, export my data, open a file`,
  video: `record video, video out of sync, camera not working, no video`,
  "exporting-video": `video with overlay, export failed, share a video, youtube, instagram, camera
    roll, not enough storage`,
  cloud: `upload failed, upload stuck, not uploading, share a session`,
  account: `sign out, cannot sign in, forgot password, reset password, create an account, change
    email, change server, need an account`,
  teams: `invite a friend, join a team, leave a team, remove a member`,
  "mobile-data": `wifi only, uses too much data, data limit, save data, abroad, waiting for wifi`,
  "deleting-data": `delete my account, close my account, delete my data, delete a session, privacy,
    free up space`,
  "app-closed": `app crashed, app closes by itself, screen frozen, blank screen, black screen, lost
    my session, recover a session, phone died, battery ran out, app will not open`,
  "gps-trouble": `no gps, gps not working, gps signal lost, weak gps, no fix, no gps lock, position
    jumps, gps drift, line is off the map, gps inaccurate, location wrong`,
  "asking-support": `contact support, report a bug, send feedback, feature request, talk to a human,
    customer service, attach a picture`,
  "my-tickets": `no answer from support, ticket status, ticket failed, ticket not sent, delete a
    ticket, no email received`,
};
