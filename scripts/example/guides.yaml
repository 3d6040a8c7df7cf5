# Each page is a heading, then paragraphs; one that starts with "- " is a bullet.
welcome/first-week.pdf:
  title: Your first week
  colour: "#14532d"
  pages:
    - - Day one
      - Your buddy meets you at reception at nine. They do the same job as you, and no question is too small for them.
      - "- Collect your pass and, for the workshop or warehouse, your boots and vest."
      - "- Walk to the two nearest fire exits and on to the assembly point."
      - "- Sign in to this app and check that your name is spelled as you want it on a certificate."
    - - Who to ask
      - "- Shifts, leave and equipment: your team lead."
      - "- Pay and contracts: the People team."
      - "- Passwords, and any message that looks odd: IT."
      - "- An injury or a near miss: any first aider, then your team lead, on the same day."
    - - By Friday
      - Follow one order from the workbench to the van. It takes about an hour, and it explains why each team asks what it does of the others.
      - Then tell your team lead one thing that puzzled you. In a month you will have stopped noticing it, and it may be something that we should fix.
fire-safety/exit-plan.pdf:
  title: The exit plan
  colour: "#9a3412"
  pages:
    - - What a fire needs
      - A fire needs heat, fuel and oxygen. Take one away and it goes out; keep them apart and it never starts.
      - We have fuel everywhere, in timber, foam, cardboard and sawdust. So most of our rules are about heat.
      - "- Charge batteries only in the marked bay."
      - "- Put oily rags in the lidded metal bin. In a heap, they can heat up by themselves."
    - - Know two ways out
      - The way you came in may be the way that is blocked. From wherever you work, know a second one.
      - "- Follow the green signs."
      - "- Feel a closed door with the back of your hand. If it is warm, go another way."
      - "- In smoke, keep low, where the air is cleaner."
      - The assembly point is the far end of the visitors' car park.
    - - Extinguishers
      - Use one only if you are trained, the alarm is raised, the fire is smaller than a waste bin and your way out is behind you.
      - "- Water: wood, paper and fabric. Never on oil or anything plugged in."
      - "- Carbon dioxide: electrical equipment."
      - "- Wet chemical: cooking oil."
      - If one extinguisher has not put it out, leave.
    - - Helping others
      - Visitors do not know the building, so take yours with you.
      - If stairs would be hard for you, even for a few weeks, tell your team lead. You will agree a personal plan with a named helper.
      - If you think that someone is still inside, tell the fire warden who and where. Never go back in.
manual-handling/before-you-lift.pdf:
  title: Before you lift
  colour: "#155e75"
  pages:
    - - Four things to look at
      - "- The task: how far, how high and how often?"
      - "- You: are you tired, hurt, pregnant or new to this?"
      - "- The load: is it heavy, bulky, sharp or likely to shift?"
      - "- The place: are there steps, wet floors or tight corners?"
      - The best lift is the one that a trolley does for you.
    - - Lifting as a pair
      - Every carton with an orange label takes two people, however strong you are.
      - One of you leads and calls each move. Agree the words first, such as “Ready, steady, lift”, and agree where you will rest on the way.
      - Either of you may say “Down” at any moment, and you both stop.
    - - When something hurts
      - Stop, and tell your team lead that day. An ache that is reported early usually needs only a change of task.
      - Numbness, tingling or pain that runs down a leg needs a doctor.
forklifts/sharing-the-floor.pdf:
  title: Sharing the floor
  colour: "#854d0e"
  pages:
    - - What the driver cannot see
      - A forklift can weigh as much as two or three cars, and an electric one makes almost no sound.
      - The mast and the load hide much of the way ahead, so it often travels in reverse. Assume that the driver has not seen you.
    - - It steers from the back
      - When a forklift turns, its rear swings out the other way. Standing beside one is not safe just because it is turning away from you.
      - "- Keep three metres from a working truck."
      - "- Never walk under raised forks, even empty ones."
      - "- Never ride on a truck or on its forks."
    - - Crossing an aisle
      - "- Stay on the green walkway and cross only at the stripes."
      - "- Stop, and put your phone away."
      - "- Make eye contact, and wait until the truck stops and the driver waves you on."
      - A blue spot of light on the floor means that a truck is about to come round the corner.
data-protection/everyday-rules.pdf:
  title: Everyday rules for personal data
  colour: "#1e3a8a"
  pages:
    - - What counts
      - Personal data is anything about a person who can be identified. A delivery note is personal data. So is a photograph of a sofa in a customer's home, and a remark about them in the order system.
      - People may ask to see what we hold, so write every note as if they will read it.
    - - Three habits
      - "- Collect only what the job needs. A driver needs a phone number, not a date of birth."
      - "- Use it only for that job. A number given for a delivery is not for offers."
      - "- Keep it in our systems, never in a personal chat, mailbox or memory stick."
    - - When it goes wrong
      - An email to the wrong person and a lost delivery sheet are both data breaches.
      - Tell the privacy lead at once, even if you are not sure. The company may have only 72 hours to report it, and deciding that is their job, not yours.
giving-feedback/saying-it-well.pdf:
  title: Saying it well
  colour: "#9f1239"
  pages:
    - - Describe what a camera saw
      - “You are careless” is a verdict, and people defend themselves against verdicts. “Two cartons went out without corner guards” is a fact, and you can look at a fact together.
      - Before you speak, strike out every word that a camera could not have recorded.
    - - "Situation, behaviour, impact"
      - "- Situation: “At this morning's handover…”"
      - "- Behaviour: “…you left before the damaged stock was listed…”"
      - "- Impact: “…so the next shift sent one of the pieces out.”"
      - Then ask “What was going on?” and listen. You may be missing half of the story.
    - - When and where
      - Say it within a day or two, in private, once you are calm. Raise one thing, not a saved-up list.
      - Praise works the same way. “Good job” is pleasant, but “You rang the customer before they had to chase us” can be repeated.
one-to-ones/half-an-hour.pdf:
  title: Half an hour that is theirs
  colour: "#115e59"
  pages:
    - - What it is for
      - A one-to-one is for what does not come up on the floor, such as a worry, an idea or a wish to move on. Status updates can go elsewhere.
      - Hold it every two weeks. Move it if you must, but do not cancel it.
    - - Questions that get answers
      - "- What took more effort than it should have?"
      - "- What would you like to do more of?"
      - "- What am I doing that gets in your way?"
      - After you ask, count to five. The useful part often comes after the silence.
    - - Finish with a promise
      - Write down who will do what, and open the next meeting with it.
      - People stop raising things when nothing comes of them. “I asked, and the answer is no, because…” still counts.
fair-interviews/same-questions.pdf:
  title: The same questions for everyone
  colour: "#5b21b6"
  pages:
    - - Decide before you meet anyone
      - Pick the four or five things that the job really needs. Write a question for each, and what a weak, a fair and a strong answer would hold.
      - A friendly chat mostly measures how like you someone is.
    - - Ask what they did
      - “Tell me about a time when an order went wrong” gets evidence. “Are you good under pressure?” gets a yes.
      - Do not ask about age, family plans, religion or where someone is from. If the job has early shifts, ask everyone whether they can work them.
    - - "Score alone, then talk"
      - Each interviewer writes their scores down before anyone speaks. Otherwise the first opinion becomes everyone's.
      - Where you disagree, go back to what the candidate said.
clear-writing/five-edits.pdf:
  title: Five edits
  colour: "#86198f"
  pages:
    - - Start with the ask
      - "- One. Move the request to the first line. In a first draft it is usually the last."
      - "- Two. Make the subject line do the work. “Approve the van repair by Friday?” beats “Van”."
    - - Say who does what
      - "- Three. Name the person. “The invoice will be checked” leaves everyone waiting; “Mei will check the invoice” does not."
      - "- Four. Give a date. “Soon” means today to you and next month to your reader."
    - - Then cut
      - "- Five. Delete whatever the reader would not miss."
      - “In order to” is “to”. “At this point in time” is “now”. “I am writing to let you know that” is nothing at all.
spreadsheets/tidy-sheets.pdf:
  title: Tidy sheets
  colour: "#166534"
  pages:
    - - One fact in each cell
      - Give each thing a row, each property a column, and the sheet one header row.
      - “12 boxes (2 damaged)” cannot be added up. Two columns can. A colour cannot be added up either, so if red means late, add a column that says so.
    - - No numbers inside formulas
      - Put a rate in its own labelled cell and refer to it. When it changes, you change it once.
      - Write that reference as $B$1. The dollar signs keep it in place when the formula is copied down.
    - - Check before you send
      - "- Format codes such as 00742 as text, or the zeros will vanish."
      - "- Write dates as year-month-day."
      - "- Make sure that the total includes the last row."
      - "- Work out one row by hand."
complaints/putting-it-right.pdf:
  title: Putting it right
  colour: "#9d174d"
  pages:
    - - Listen to the end
      - A customer who complains is giving us a second chance. Most just leave.
      - Let them finish, then say it back in a sentence. Until they feel heard, they cannot hear your answer.
    - - Apologise for the thing itself
      - “I am sorry that your table arrived scratched” is an apology. “I am sorry if you feel let down” is not.
      - Do not blame the driver, the workshop or the system. To the customer, all of them are us.
    - - Own the next step
      - "- Offer a choice where there is one: repair, replace or refund."
      - "- Say what you will do and by when."
      - "- Ring when you said that you would, even with no news."
      - You may end a call that turns abusive. Warn once, then tell your team lead.
