# Each step is a scene, then its choices as [text, what follows]. The first choice is the right one; the page mixes them.
fire-safety/drill.zip:
  kind: scorm12
  title: The drill
  steps:
    - - You are alone in the packing area. Smoke is curling out of the cardboard baler.
      - [Press the call point, Now everyone has the same head start as you.]
      - [Look for a supervisor, "While you search, nobody else knows. Raise the alarm first."]
      - [Open the baler to look, Opening it feeds the fire with air.]
    - - The alarm is ringing. The door to your usual stairs feels warm.
      - [Take the other stairs, A warm door may have fire behind it. This is why you know two ways out.]
      - [Open it a little, Even a gap lets smoke and flame through.]
      - [Take the lift, A lift can stop between floors or open onto the fire.]
    - - At the assembly point, you cannot see Omar. He was on the mezzanine ten minutes ago.
      - [Tell the fire warden where you saw him, The fire service now knows where to look first.]
      - [Go back for him, Then there would be two people to find.]
      - [Assume that he has gone home, "He may have, but the warden needs to know."]
data-protection/a-day-of-data.zip:
  kind: scorm2004
  title: A day of data
  steps:
    - - A caller says that she is a customer's sister, and asks when his wardrobe will be delivered.
      - [Offer to contact the customer yourself, He gets the news and a stranger does not learn when he will be at home.]
      - ["Tell her, as she knows his address", Knowing an address proves very little.]
    - - You emailed today's delivery list to the wrong Sam, outside the company.
      - [Tell the privacy lead now, They can contain it and decide whether it must be reported.]
      - [Ask Sam to delete it and move on, "That helps, but it is still a breach and must be recorded."]
    - - A customer in the shop says, “I want to see everything that you hold about me.”
      - [Note the request and pass it on today, A spoken request counts and the clock has started.]
      - [Ask them to put it in writing first, "They do not have to, and the delay counts against us."]
phishing/inbox.zip:
  kind: interactive
  title: Sort the inbox
  steps:
    - - "From IT Helpdesk <help@alder-finch-login.example>: “Your mailbox closes in 2 hours. Sign in here to keep it.”"
      - [Report it, "It has a deadline, a look-alike address and a request for your password."]
      - [Sign in quickly, The page would look just like ours and would keep your password.]
      - [Reply to ask if it is real, The attacker will say yes.]
    - - "From a timber supplier's real address: “We have changed banks. Please pay this month's invoice to the account below.”"
      - [Ring the number that we have on file, Real mailboxes get taken over. Always confirm new bank details another way.]
      - ["Pay it, as the address is right", The address is right because the attacker is inside their mailbox.]
      - [Ring the number in the email, That number belongs to whoever wrote the email.]
    - - Your phone asks you to approve a sign-in. You are not signing in to anything.
      - ["Deny it, change your password and tell IT", Someone probably has your password already.]
      - [Approve it so that it stops, That one tap would let them in.]
