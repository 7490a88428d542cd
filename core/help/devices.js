export const devicePages = [
  {
    id: "devices",
    title: "Checking your devices",
    summary: "Statuses, update rates and dropouts.",
    keywords: "connection disconnecting disconnects drops dropping bluetooth hz",
    screens: ["Devices", "DeviceDetail"],
    related: ["adding-a-device", "permissions", "hardware"],
    sections: [
      {
        heading: "Before you go out",
        text: "Switch everything on and tap “Check all”. Each device shows its status and the rate that it really delivers, in Hz. Tap a device for its live values and its diagnostic log.",
      },
      {
        heading: "What the status means",
        points: [
          "“Connected”: data is arriving. A receiver also shows the quality of its fix.",
          "“Connecting”: wait, and accept any pairing request.",
          "“No data”: the link is up but nothing useful comes through. Check the ignition or the device's output settings.",
          "“Disconnected”: it is off, out of range or in use by another app.",
        ],
      },
      {
        heading: "If it drops on track",
        text: "The app tries again every 5 seconds. Data from before and after is kept, and the gap is marked. For repeated dropouts, check the device's power first, then move it closer to the phone.",
      },
    ],
  },
  {
    id: "adding-a-device",
    title: "Adding a device",
    summary: "Pairing by Bluetooth or Wi-Fi.",
    keywords: "pair scan connect not found",
    screens: ["AddDevice"],
    related: ["gnss-receiver", "data-logger", "obd-adapter", "car-wifi", "action-camera"],
    sections: [
      {
        heading: "Pair it",
        steps: [
          "Switch the device on, and close any other app that uses it.",
          "In Devices, tap + and choose its type.",
          "For Bluetooth, tap it in the scan. For Wi-Fi, choose the model and check its address and port.",
        ],
      },
      {
        heading: "One Wi-Fi at a time",
        text: "A phone joins only one Wi-Fi network, so two devices that each make their own cannot be used together. Session setup warns of this. Connect one of them by Bluetooth, or put both on the same network.",
      },
      {
        heading: "In a browser",
        text: "A browser cannot reach real devices. It offers simulated ones, which play a generated drive.",
      },
    ],
  },
  {
    id: "gnss-receiver",
    title: "GNSS receivers",
    summary: "RaceBox, and NMEA or UBX receivers.",
    keywords: "gps external low rate fix satellites ublox bonogps",
    related: ["adding-a-device", "mounting"],
    sections: [
      {
        heading: "What works",
        points: [
          "RaceBox Mini and Micro, by Bluetooth.",
          "Receivers that send NMEA or u-blox UBX, by Bluetooth LE or Wi-Fi.",
          "On Android, Bluetooth Classic receivers such as Dual XGPS, Garmin GLO and Qstarz. Pair one in the phone's settings first.",
          "On an iPhone, pair an XGPS or GLO in Settings, and its positions arrive as “This phone”.",
        ],
      },
      {
        heading: "For a good fix",
        text: "Lay it flat with a clear view of the sky, and give it a minute. Set it to 10 Hz or more in its maker's app. A connected receiver is used in place of the phone's GPS, and the phone takes over if it drops.",
      },
    ],
  },
  {
    id: "data-logger",
    title: "Data loggers",
    summary: "RaceCapture and RaceChrono DIY.",
    keywords: "logger telemetry channels",
    related: ["adding-a-device", "analysis"],
    sections: [
      {
        heading: "What works",
        points: [
          "RaceCapture, by Wi-Fi: its position and the channels that it logs. Set channels and rates in its own app, then close that app.",
          "RaceChrono DIY devices, by Bluetooth: their position, and the CAN channels that you set up under “Car channels”.",
        ],
      },
      {
        heading: "Which position is used",
        text: "A logger's position times your laps when no GNSS receiver is connected.",
      },
    ],
  },
  {
    id: "obd-adapter",
    title: "OBD adapters",
    summary: "ELM327 and WiCAN, for engine data.",
    keywords: "obd2 obdii dongle scan tool rpm throttle coolant ignition",
    related: ["adding-a-device", "car-channels", "devices"],
    sections: [
      {
        heading: "What works",
        points: [
          "ELM327 and OBDLink adapters with Bluetooth LE or Wi-Fi.",
          "On Android, Bluetooth Classic ones too, such as OBDLink MX+ and LX. Pair one in the phone's settings first. On an iPhone, use one such as OBDLink CX.",
          "WiCAN and WiCAN Pro, by Wi-Fi, with its protocol set to AutoPID. In ELM327 mode, add it as an ELM327.",
        ],
      },
      {
        heading: "Using it",
        text: "Plug it in where your feet cannot reach it, and turn the ignition on. The car decides which channels there are and how fast they come. The app only reads from the car. Unplug the adapter afterwards, since some drain the battery.",
      },
    ],
  },
  {
    id: "car-channels",
    title: "Brake, steering and oil temperature",
    summary: "Choosing standard channels, car profiles, custom requests and CAN.",
    keywords: "pid torque csv canbus mx5 miata brz gt86 gr86 equation",
    screens: ["CarChannels"],
    related: ["obd-adapter", "data-logger"],
    sections: [
      {
        heading: "Start from a profile",
        steps: [
          "In Devices, open your adapter and tap “Car channels”.",
          "Tap “Use a car profile” and choose your MX-5 or BRZ/86.",
          "With the ignition on and the car parked, press the brake and turn the wheel. Check that the values follow: no profile has been tried on a car.",
        ],
      },
      {
        heading: "Any other car",
        text: "Owners' forums publish lists for Torque and RaceChrono. Tap “Import a Torque CSV”, or “Add a channel” and type one in: its value shows as you type. A row that cannot be used is named and skipped. Only read requests are sent to the car, whatever a file says.",
      },
      {
        heading: "Asking or listening",
        text: "An OBD adapter can ask the car for values, or listen to what its modules tell each other over CAN, but not both at once. Listening is faster, above all with an OBDLink. When asking, untick the standard channels that you do not need, and the rest come faster.",
      },
    ],
  },
  {
    id: "car-wifi",
    title: "Car Wi-Fi modules",
    summary: "BMW ENET and EXLAP.",
    keywords: "telemetry manufacturer",
    related: ["adding-a-device", "obd-adapter"],
    sections: [
      {
        heading: "What works",
        points: [
          "BMW F and G series, through an ENET Wi-Fi adapter.",
          "Cars that offer EXLAP. You need your own user name and password for the car.",
        ],
      },
      {
        heading: "Using it",
        text: "Turn the ignition on, and enter the network and address from the module's manual. What a car makes available differs by model, and the app only reads from it. If no channels appear, an OBD adapter is the fallback.",
      },
    ],
  },
  {
    id: "action-camera",
    title: "Action cameras",
    summary: "Start a GoPro with the session, and copy its clips.",
    keywords: "gopro hero record download",
    related: ["adding-a-device", "video"],
    sections: [
      {
        heading: "Pair it",
        steps: [
          "On a GoPro that supports Open GoPro, open Connections, Connect Device, Quik App.",
          "In Devices, tap +, choose “Action camera” and accept the pairing request.",
          "Tick the camera in Session setup. It then starts and stops with the session.",
        ],
      },
      {
        heading: "Get the video",
        text: "Open the session, tap “Video” and copy from the camera. That uses the camera's Wi-Fi and no mobile data. A “Small copy” is much quicker. For any other camera, use “Add a video file”.",
      },
    ],
  },
];
