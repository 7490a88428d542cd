export const supportPages = [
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
        text: "Tap “Help & support” on Home and type a word or two. The best match comes first, and small typing mistakes are allowed for.",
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
          "“Sent”: the server has it and has given it a reference, which starts with LT.",
          "“Failed”: the server or its mail service refused it. Open it and tap “Resend”.",
          "“Answered”: support wrote last.",
          "“Closed”: you closed it.",
        ],
      },
      {
        heading: "Who can read it",
        text: "Only you and support. A ticket sent while signed in also shows on your other phones, and is deleted from the server with your account. One sent while signed out can be opened only on the phone that sent it.",
      },
      {
        heading: "Delete a ticket",
        text: "Open it and tap the bin. That needs a connection, because the server's copy goes too. Emails that were already sent stay where they are.",
      },
    ],
  },
];
