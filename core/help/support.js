export const supportPages = [
  {
    id: "gps-trouble",
    title: "No GPS, or a poor position",
    summary: "Getting a fix, and keeping it.",
    keywords: "signal reception location tunnel garage",
    topic: "devices",
    related: ["mounting", "permissions", "gnss-receiver", "missing-laps"],
    sections: [
      {
        heading: "If there is no position",
        steps: [
          "Roll out of the garage and wait a minute under open sky.",
          "In the phone's settings, switch location on and allow Lap Timer your precise location.",
          "Switch battery saving off. It can slow or stop GPS.",
          "With a receiver, open Devices and tap “Check all”.",
        ],
      },
      {
        heading: "If it comes and goes, or wanders",
        text: "Give the phone a view of the sky. A metal roof, a heated or coated windscreen, or a camera right beside it weakens the signal. A GNSS receiver can sit where the phone cannot.",
      },
      {
        heading: "What it does to your laps",
        text: "The timer shows “No GPS” after 3 seconds with no position. It goes on logging other channels, marks the gap, and picks up again by itself.",
      },
    ],
  },
  {
    id: "app-closed",
    title: "If the app crashes or freezes",
    summary: "Your session is saved as you drive.",
    keywords: "restart unresponsive interrupted",
    related: ["asking-support", "mounting"],
    sections: [
      {
        heading: "It closed during a session",
        text: "Open it again. Home says “A session was interrupted”. Tap “Resume session” to drive on, or “Close and save” to see your laps. It is the same after a flat battery.",
      },
      {
        heading: "A screen stopped working",
        text: "Tap “Reload”. A running session is still being timed. If nothing responds, close the app and open it again. Do not uninstall it, because that deletes the sessions on this phone.",
      },
      {
        heading: "If it happens again",
        points: [
          "Keep the phone plugged in and out of the sun. A phone that overheats closes apps.",
          "Leave some storage free, above all when filming.",
          "Tap “Ask support”, say what you were doing, and include diagnostics.",
        ],
      },
    ],
  },
  {
    id: "using-help",
    title: "Finding help",
    summary: "The ? button, search and the online guide.",
    keywords: "manual guide question",
    screens: ["Help", "HelpPage"],
    related: ["asking-support", "getting-started"],
    sections: [
      {
        heading: "On any screen",
        text: "Tap ? to read about the screen you are on. All pages are part of the app, so they open with no signal.",
      },
      {
        heading: "Search",
        text: "Tap “Help & support” on Home and type a word or your question. The best match comes first, and small typing mistakes are allowed for.",
      },
      {
        heading: "On a bigger screen",
        text: "“Online guide”, in Help, opens the same pages in your browser. That needs a connection to your server.",
      },
    ],
  },
  {
    id: "asking-support",
    title: "Asking support",
    summary: "Send a ticket, with or without signal or an account.",
    keywords: "contact email report bug diagnostics attachment screenshot draft",
    screens: ["TicketForm"],
    related: ["my-tickets", "mobile-data"],
    sections: [
      {
        heading: "Send a ticket",
        steps: [
          "Open Help and tap “Ask support”, or tap “Report this” under an error.",
          "Choose a topic. Say what you did and what happened.",
          "Enter the address that the answer should go to, and tap “Send ticket”.",
        ],
      },
      {
        heading: "With no signal",
        text: "Your draft is saved as you type. A ticket that cannot be sent stays on the phone, and goes out by itself the next time the app is open with a connection. It is never sent as two tickets.",
      },
      {
        heading: "Diagnostics",
        text: [
          "They are left out unless you switch them on. “See what is sent” shows the exact text: versions, permissions, device rates and dropouts, rejected line crossings and failed transfers. It holds no coordinates, password, key or network name.",
          "The list of events starts afresh with the app, so include diagnostics before you close it.",
        ],
      },
      {
        heading: "A GPS log or a picture",
        text: [
          "For missed or wrong laps, attach the session's GPS log. Support can then time it as your phone did. The log shows exactly where and when you drove.",
          "A ticket takes one log and one picture, each up to 15 MB. The text goes first. The files follow when your Data use settings allow, or when you tap Send now on the ticket.",
        ],
      },
    ],
  },
  {
    id: "my-tickets",
    title: "Following a ticket",
    summary: "Read answers, reply, resend, close or delete.",
    keywords: "my tickets reference answer reply outbox failed",
    screens: ["Tickets", "TicketDetail"],
    related: ["asking-support", "deleting-data"],
    sections: [
      {
        heading: "Answers",
        text: "Support's answer comes by email and shows under Help, My tickets. Reply in either place: both join the same conversation. A reply to a closed ticket opens it again.",
      },
      {
        heading: "What the badges mean",
        points: [
          "“Draft”: you have not sent it. Tap it to go on writing.",
          "“Not sent yet”: the ticket or your reply is safe on the phone, and the app keeps trying.",
          "“Stored”: the server has it, with a reference that starts with LT, and is emailing it to support.",
          "“Emailed”: it has gone to support's mailbox.",
          "“Not emailed”: the server has it, but has no email set up. Tap “Resend” once it has.",
          "“Failed”: it has not reached support. Open it to see why, and tap “Resend”.",
          "“Answered”: support wrote last.",
          "“Closed”: you closed it.",
        ],
      },
      {
        heading: "Files and your address",
        text: "A log or a picture has a badge of its own, since it can fail when your words got through. The ticket also says so if mail to your own address is refused.",
      },
      {
        heading: "Who can read it",
        text: [
          "A ticket written while signed in belongs to your account. It shows and is sent only while you are signed in, also on your other phones, and is deleted with your account.",
          "One written while signed out belongs to this phone, so anyone who uses the phone can read it. The server deletes it some time after its last message, usually 90 days.",
        ],
      },
      {
        heading: "Delete a ticket",
        text: "Open it and tap the bin. It leaves the phone at once, and the server as soon as that can be reached. Emails that were already sent stay where they are.",
      },
    ],
  },
];
