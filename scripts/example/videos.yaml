# Each slide is [headline, caption]. The videos are silent: the caption is the narration.
welcome/hello.mp4:
  colour: "#14532d"
  slides:
    - [Welcome to Alder & Finch, "We make, store and deliver furniture that is meant to be handed down."]
    - ["One table, five teams", "The workshop builds it, the warehouse packs it, a driver carries it in, a shop sold it and support answers for it."]
    - [Anyone may stop the work, "If something looks unsafe, stop and say so. Nobody here has ever been in trouble for that."]
    - [Ask early, "A question on Monday costs five minutes. A guess can cost a customer their delivery day."]
    - [Your first month, "Next, read the first-week guide. Your path then takes you through lifting and fire safety."]
fire-safety/first-two-minutes.mp4:
  colour: "#9a3412"
  slides:
    - [The first two minutes, "A small fire in packaging can fill a room with smoke faster than you can finish a phone call."]
    - [1. Raise the alarm, "Shout “Fire” and press the nearest red call point. There is one beside every exit."]
    - [2. Leave, "Take the nearest way out, not the way you came in. Leave your bag, and never use the lift."]
    - [3. Close doors behind you, "A closed fire door holds smoke back and keeps the stairs clear for everyone above you."]
    - [4. Call from outside, "Once you are safe, call the fire service. Do not assume that someone else has."]
    - [5. Stay at the assembly point, "If you wander off, a firefighter may go inside to look for you."]
phishing/how-it-works.mp4:
  colour: "#3730a3"
  slides:
    - [Phishing hurries you, "Nearly every scam wants you to act before you think. Urgency is the warning sign."]
    - [It borrows a name you trust, "A display name can say anything. Tap it and read the address behind it."]
    - [It asks for one of three things, "A password, a payment, or for you to open something."]
    - [Check another way, "Ring the sender on a number that you already had. Never use the one in the message."]
    - [Clicked? Tell IT now, "Within minutes, they can lock an attacker out. A day later, they can only clean up."]
manual-handling/a-good-lift.mp4:
  colour: "#155e75"
  slides:
    - [A good lift starts before you bend, "Where is it going? Is the way clear? Could a trolley take it instead?"]
    - [Set your feet, "Stand close, feet apart, with one a little ahead of the other."]
    - [Keep it near your waist, "The further a load is from your body, the harder your back has to work."]
    - [Turn with your feet, "Twisting while you lift is a common cause of injury. Step round instead."]
    - ["Put it down, then adjust", "Set the load down first and slide it into place afterwards."]
clear-writing/point-first.mp4:
  colour: "#86198f"
  slides:
    - [Your reader is busy, "They are on a phone, between two other things, deciding whether this can wait."]
    - [Put the point first, "Open with what you need and by when. The background can follow."]
    - [Before, "“Further to recent discussions regarding the rota, it has become apparent that cover may be required.”"]
    - [After, "“Can you cover Saturday's early shift? Please tell me by Thursday noon.”"]
    - [Read it aloud, "If you would not say it across a table, do not send it."]
