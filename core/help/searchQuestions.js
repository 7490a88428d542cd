/** What drivers ask, in their own words, under the id of the page that answers it. */
export const QUESTIONS = {
  "getting-started": `how to use the app, tutorial, beginner, first time, quick start, start timing,
    works offline, need internet`,
  mounting: `where to put the phone, phone too hot, battery drain, suction cup, landscape or
    portrait, phone in pocket, best position for the phone`,
  hardware: `what to buy, phone gps good enough, need an external gps, supported devices, more
    accurate times, is my device supported, compatible devices, apple watch`,
  tracks: `track not listed, cannot find my track, track missing, add a track, create a new track,
    wrong layout, autocross, is my track included, track list, download tracks, silverstone,
    nurburgring, laguna seca`,
  "track-lines": `move the start line, finish line in the wrong place, add sectors, change sectors,
    rename a track, hillclimb, point to point, reverse direction, delete a track, name the corners,
    separate finish line, drive a track in reverse`,
  permissions: `location permission, location access denied, bluetooth permission, camera
    permission, microphone, precise location, background location`,
  settings: `kph or mph, change units, speed units, dark mode, rename my car, language, app version,
    celsius or fahrenheit`,
  "session-setup": `start a session, choose the reference lap, compare against my best, timing not
    allowed, hide lap times, choose my car, beat my personal best`,
  "live-timer": `what is delta, delta not showing, no delta, delta wrong, delta jumps, red and
    green, predicted lap time, cannot stop the session, stop button not working, end session, stop
    recording, finish a session, timer colours, screen rotation, delta stuck, pause a session, exit
    the timer`,
  voice: `no sound, cannot hear, voice not working, bluetooth headphones, too quiet, turn off the
    voice, music, beeps, talks too much, announce lap times, spotify, sena, cardo, carplay, android
    auto`,
  practice: `work on one corner, get faster in a corner`,
  alarms: `engine too hot, low oil pressure, temperature warning, turn off an alarm`,
  "missing-laps": `no laps, laps not counted, lap not recorded, laps not detected, timer did not
    start, invalid lap, lap times wrong, lap counter stuck, lap counted twice, laps merged, out
    lap`,
  replay: `demo mode, try it at home, test without driving`,
  devices: `bluetooth disconnects, device drops out, connected but no data, device status, update
    rate, connection lost, reconnecting, forget a device`,
  "adding-a-device": `pair a device, device not found, cannot connect, bluetooth not working, scan
    finds nothing, nothing in the scan`,
  "gnss-receiver": `external gps, 10hz, 25hz, low gps rate, connect racebox`,
  "obd-adapter": `obd not connecting, no rpm, engine data, veepeak, obdlink, vgate`,
  "car-channels": `brake pressure, steering angle, can bus, custom pid, more obd channels`,
  "action-camera": `gopro not connecting, insta360, dji`,
  "session-summary": `see my lap times, optimal lap, sector times, where am I losing time, past
    sessions, lap history, consistency`,
  analysis: `compare two laps, speed graph, racing line, braking points, compare with a friend,
    where am I slower, gforce, top speed`,
  "log-files": `export csv, import from another app, export my data, open a file`,
  video: `record video, video out of sync, camera not working, no video`,
  "exporting-video": `video with overlay, export failed, share a video, youtube, instagram, camera
    roll, not enough storage, make a video of a lap, export is slow`,
  cloud: `upload failed, upload stuck, not uploading, share a session`,
  backup: `new phone, lost my phone, move sessions to another phone, restore a backup, reinstall the
    app`,
  account: `sign out, cannot sign in, forgot password, reset password, create an account, change
    email, change server, need an account, sign in failed, switch account, locked out`,
  teams: `invite a friend, join a team, leave a team, remove a member, create a team, share with
    friends`,
  streaming: `stream not working, off air, let my family watch, share a live link, revoke a link,
    podium key, live telemetry, crew cannot see me, stop streaming`,
  "pit-wall": `watch a teammate live, live timing on a laptop, message the driver, call the driver in,
    message not delivered, link has ended, nobody is live, pit board`,
  "mobile-data": `wifi only, uses too much data, data limit, save data, abroad, waiting for wifi,
    tethering, data plan`,
  "deleting-data": `delete my account, close my account, delete my data, delete a session, privacy,
    free up space, cancel my account, what data is kept, personal data, unsubscribe`,
  "app-closed": `app crashed, app closes by itself, screen frozen, blank screen, black screen, lost
    my session, recover a session, phone died, battery ran out, app will not open, phone switched
    off, app is slow, laggy, error message`,
  "gps-trouble": `no gps, gps not working, gps signal lost, weak gps, no fix, no gps lock, position
    jumps, gps drift, line is off the map, gps inaccurate, location wrong, searching for gps,
    waiting for gps`,
  "asking-support": `contact support, report a bug, send feedback, feature request, talk to a human,
    customer service, attach a picture, get in touch, found a bug, suggestion, email support, need
    help, complaint`,
  "my-tickets": `no answer from support, ticket status, ticket failed, ticket not sent, delete a
    ticket, no email received`,
};
