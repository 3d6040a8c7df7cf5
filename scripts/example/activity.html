<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>THE_TITLE</title>
  <style>
    body { max-width: 34rem; margin: 0 auto; padding: 24px; background: #fff; color: #1c1e26; font: 17px/1.45 system-ui, sans-serif; }
    h1 { margin: 0; color: #1e5dff; font-size: 15px; }
    h2 { margin: 12px 0 20px; font-size: 21px; line-height: 1.3; outline: 0; overflow-wrap: anywhere; }
    button { width: 100%; margin-bottom: 12px; padding: 14px 16px; border: 1px solid #848a9e; border-radius: 12px; background: none; color: inherit; font: inherit; text-align: left; }
    .right { border-color: #0b7f58; background: #e7f8f2; }
    .wrong { border-color: #cf2718; background: #fceae8; }
    #next { border: 0; background: #2f69ff; color: #fff; font-weight: 700; text-align: center; }
  </style>
  <main>
    <h1>THE_TITLE <span id="count"></span></h1>
    <h2 id="scene" tabindex="-1"></h2>
    <div id="choices"></div>
    <p id="verdict" role="status"></p>
    <button id="next" hidden>Continue</button>
  </main>
  <script>
    const { kind, steps } = THE_ACTIVITY;
    // What this version of SCORM calls things. Undefined in a plain interactive lesson, which reports nothing.
    const scorm = {
      scorm12: { api: "API", prefix: "LMS", end: "Finish", place: "cmi.core.lesson_location", status: "cmi.core.lesson_status", exit: "cmi.core.exit" },
      scorm2004: { api: "API_1484_11", prefix: "", end: "Terminate", place: "cmi.location", status: "cmi.completion_status", exit: "cmi.exit" },
    }[kind];
    const lms = (call, ...values) => parent[scorm.api][scorm.prefix + call](...values);
    const part = (id) => document.getElementById(id);

    let step = 0;
    if (scorm) {
      lms("Initialize", "");
      step = Number(lms("GetValue", scorm.place)) % steps.length || 0;
      lms("SetValue", scorm.exit, "suspend");
    }

    function choice([text, outcome], index) {
      const button = Object.assign(document.createElement("button"), { textContent: text });
      button.onclick = () => {
        button.className = index === 0 ? "right" : "wrong";
        part("verdict").textContent = `${index === 0 ? "Yes." : "Not this one."} ${outcome}`;
        if (index === 0) part("next").hidden = false;
      };
      return button;
    }

    function show() {
      const [scene = "That was the last one. Well done.", ...choices] = steps[step] ?? [];
      const buttons = choices.map(choice);
      // The right choice is written first, so each scene rotates them by another amount.
      buttons.push(...buttons.splice(0, (step + 1) % buttons.length));
      part("count").textContent = step < steps.length ? `· ${step + 1} of ${steps.length}` : "";
      part("scene").textContent = scene;
      part("choices").replaceChildren(...buttons);
      part("verdict").textContent = step === steps.length && !scorm ? "Tap Mark complete to finish the lesson." : "";
      part("next").hidden = true;
    }

    part("next").onclick = () => {
      step += 1;
      show();
      part("scene").focus();
      if (!scorm) return;
      lms("SetValue", scorm.place, String(step));
      if (step === steps.length) lms("SetValue", scorm.status, "completed");
      lms(step === steps.length ? scorm.end : "Commit", "");
    };
    show();
  </script>
</html>
