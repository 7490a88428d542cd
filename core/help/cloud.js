export const cloudPages = [
  {
    id: "cloud",
    title: "Uploading and sharing",
    summary: "Archive a session, and choose who sees it.",
    keywords: "cloud upload failed stuck waiting transfer",
    screens: ["Cloud"],
    related: ["backup", "teams", "mobile-data", "account"],
    sections: [
      {
        heading: "Upload",
        text: "Sign in, open a session from Home and tap “Upload”. Nothing is uploaded until you ask. A transfer that is waiting says why, and one that was cut off goes on from where it stopped. After “Upload failed”, tap “Retry”.",
      },
      {
        heading: "After a change",
        text: "A session that you edit says “Changed since its upload”. “Update” sends only what changed, and the cloud keeps its earlier copy until that has arrived. Your other phones take the change in by themselves.",
      },
      {
        heading: "Share",
        text: "An upload is private until you tap “Share” and pick a team. The team sees its laps, positions and channels. Your video stays private.",
      },
      {
        heading: "Compare with a teammate",
        text: "Under “Team logs”, tap “Add to Analysis”. The log is downloaded, so it works offline afterwards. It shows only while you are signed in.",
      },
    ],
  },
  {
    id: "backup",
    title: "Backup and a new phone",
    summary: "Keep everything in the cloud, and bring it back in one step.",
    keywords: "restore sync lost stolen move two phones conflict",
    screens: ["Backup"],
    related: ["cloud", "mobile-data", "deleting-data"],
    sections: [
      {
        heading: "Back up",
        text: "On the Cloud tab, open “Backup” and switch on “Back up everything”. Sessions, your tracks and lines, vehicles, car and maths channels, layouts and settings then go up by themselves while the app is open, under your Data use rules. Video goes only with “Back up video too”. Paired devices, passwords and the names of networks stay on the phone.",
      },
      {
        heading: "On a new phone",
        steps: [
          "Sign in on the Cloud tab.",
          "Open “Backup” and tap “Restore”. The newest sessions come first, and video last.",
          "Switch backup on, and pair your devices again. Your car channels are offered among the new adapter's profiles.",
        ],
      },
      {
        heading: "Two phones",
        text: "A change on one phone reaches the other's copy. If both changed the same thing, neither is overwritten: you choose “Keep this phone's” or “Take the cloud's”. New sessions and settings come over only with “Restore”, and deleting on one phone never deletes from another.",
      },
    ],
  },
  {
    id: "account",
    title: "Your account and server",
    summary: "Signing in, passwords and the server's address.",
    keywords: "login log in register sign up handle",
    screens: ["Account"],
    related: ["cloud", "deleting-data"],
    sections: [
      {
        heading: "What it is for",
        text: "Uploads, teams, live streaming and video export need an account. Timing, devices, analysis and support do not. Teammates invite you by your handle.",
      },
      {
        heading: "Passwords",
        text: "Sign in with your handle or your email. “Forgot password?” mails a code that works once, for 30 minutes; on a server with no mail, ask its operator for one. That, and “Change password”, sign out your other phones.",
      },
      {
        heading: "Signing out",
        text: "Your unfinished transfers and downloaded team logs are hidden from whoever signs in next, and come back when you do. The phone's own sessions stay in view.",
      },
      {
        heading: "The server",
        text: "An account belongs to one server, so changing “Server address” signs you out. The sessions on this phone stay.",
      },
    ],
  },
  {
    id: "teams",
    title: "Teams",
    summary: "Share logs with up to 50 people.",
    keywords: "invite member friends owner crew",
    screens: ["Team"],
    related: ["cloud", "analysis"],
    sections: [
      {
        heading: "Start a team",
        steps: [
          "On the Cloud tab, tap “New team”.",
          "Open it and invite each member by handle. They join at once.",
          "Each member chooses which logs to share. Joining shares nothing.",
        ],
      },
      {
        heading: "Leaving and removing",
        text: "Anyone can leave, and only the owner can remove a member. That member's logs become private again. Logs that someone has already downloaded stay on their phone.",
      },
    ],
  },
  {
    id: "mobile-data",
    title: "Mobile data",
    summary: "What may use your data plan, and how to cap it.",
    keywords: "cellular roaming wifi hotspot metered allowance usage 4g 5g",
    screens: ["DataUse"],
    related: ["cloud", "exporting-video"],
    sections: [
      {
        heading: "Unless you change it",
        points: [
          "Timing, devices, analysis and help use no data.",
          "Your account, lists, support messages and live streaming use any network.",
          "Logs and support attachments use mobile data up to a cap of 200 MB a month.",
          "Video and video exports wait for an unmetered network.",
        ],
      },
      {
        heading: "Change it",
        text: "“Data use”, on the Cloud tab, has a rule for each kind, the monthly cap and what you have used. Abroad, switch on “Pause mobile data”. That holds back tickets too. A waiting file can be sent at once with Send now, which shows its size.",
      },
      {
        heading: "Hotspots",
        text: "Mobile data, hotspots, VPNs and unknown networks count as metered. Where the phone cannot tell a hotspot from home Wi-Fi, large transfers wait until you say which it is.",
      },
      {
        heading: "What is counted",
        text: "Retries are counted. Map tiles are not, and your carrier adds a few percent.",
      },
    ],
  },
  {
    id: "deleting-data",
    title: "Deleting your data",
    summary: "From this phone, from the cloud, or your whole account.",
    keywords: "erase remove privacy gdpr",
    screens: ["CloudStorage"],
    related: ["account", "my-tickets"],
    sections: [
      {
        heading: "One session",
        text: "Open it and tap the bin. Its laps, samples, clips and exports leave this phone. The question says what the cloud has of it. That copy stays, unless you switch on “Delete from the cloud too”.",
      },
      {
        heading: "One thing in the cloud",
        text: "“Stored in the cloud”, under Backup, lists all that the server holds for you, each with its own bin. With no signal a delete waits under “Transfers”, and is done when the server can be reached.",
      },
      {
        heading: "Everything in the cloud",
        text: "“Delete my cloud data” removes your backup, logs, video, exports, live streams, streaming key and your tickets' attachments and diagnostics from the server, and switches backup off on your phones. Your account, teams and ticket conversations stay, and so do the sessions on this phone.",
      },
      {
        heading: "Your account",
        text: "“Delete my account”, under Account, removes all of that, the account, and the tickets you sent while signed in, from this phone too. A team that you own passes to its longest-standing member. Delete a ticket that you sent while signed out from My tickets, or the server does after 90 days.",
      },
      {
        heading: "What is out of reach",
        text: "Logs that teammates have downloaded, videos in your gallery and emails that were already sent all stay where they are. Deleting cannot be undone.",
      },
    ],
  },
];
