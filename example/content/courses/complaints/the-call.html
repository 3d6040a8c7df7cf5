<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Take the call</title>
  <style>
    body { max-width: 34rem; margin: auto; padding: 20px; background: #fff; color: #1c1e26; font: 17px/1.4 system-ui, sans-serif; }
    h1 { margin: 0; font-size: 22px; }
    fieldset { margin: 24px 0 0; padding: 0; border: 0; }
    legend { max-width: 75%; padding: 12px 16px; border-radius: 18px 18px 18px 4px; background: #eef0f4; }
    label { display: flex; gap: 10px; margin: 10px 0 0 15%; padding: 12px 14px; border: 1px solid #848a9e; border-radius: 18px 18px 4px; }
    label + p { margin: 6px 0 0 15%; color: #cf2718; font-size: 15px; }
    label:has(:checked) { border-color: #2f69ff; background: #eaf0ff; }
    label:has(.best) + p { color: #0b7f58; }

    /* A reply shows what came of it, and only the best reply moves the call on. */
    label:not(:has(:checked)) + p,
    fieldset:not(:has(.best:checked)) ~ * { display: none; }
  </style>
  <main aria-live="polite">
    <h1>Take the call</h1>
    <p>A delivery did not arrive, and the customer is on the line. Choose what you say.</p>

    <fieldset>
      <legend>“I took a day off work and your van never came!”</legend>
      <label><input type="radio" name="opening" />“Can I have your order number?”</label>
      <p>You will need it, but not as your first words.</p>
      <label><input type="radio" name="opening" class="best" />“You lost a day waiting for us. I am sorry.”</label>
      <p>Yes. You named what it cost them. Now they can listen.</p>
      <label><input type="radio" name="opening" />“The drivers are very busy.”</label>
      <p>That is our problem and not theirs.</p>
    </fieldset>

    <fieldset>
      <legend>“So when will it come?” You do not know yet.</legend>
      <label><input type="radio" name="promise" class="best" />“I will find out and ring you by three.”</label>
      <p>Yes. That is a promise that you can keep.</p>
      <label><input type="radio" name="promise" />“Probably tomorrow.”</label>
      <p>A guess becomes a second broken promise.</p>
    </fieldset>

    <fieldset>
      <legend>It is five to three, and the depot still has not answered.</legend>
      <label><input type="radio" name="follow-up" />Wait until you have news</label>
      <p>To them, silence means that they have been forgotten again.</p>
      <label><input type="radio" name="follow-up" class="best" />Ring the customer anyway</label>
      <p>Yes. Keeping the small promise is how trust comes back.</p>
    </fieldset>

    <p><strong>“Thank you for ringing back.”</strong> Tap Mark complete to finish the lesson.</p>
  </main>
</html>
