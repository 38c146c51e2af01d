{{define "content"}}
<p class="summary">
  Your client book is yours. We store it so that it is backed up and the same on all your devices. Lashfolio has no ads,
  analytics or tracking, and we never sell your data.
</p>

<section>
  <h2>What we store</h2>
  <dl>
    <dt>Your account</dt>
    <dd>
      Your Google account’s identifier and email address, when you joined, and a record of each sign-in that is still
      open. We never see your Google password.
    </dd>
    <dt>Your clients</dt>
    <dd>
      What you enter or import: name, phone, email, social handle, allergies, patch tests, eye shape, lash condition,
      preferences and notes. If you record a consultation: date of birth, health conditions, consent, and the photos of
      signed forms that you attach. When two of your devices change the same text, both versions are kept until you
      choose.
    </dd>
    <dt>Your sets</dt>
    <dd>
      Dates, styles, lash maps, lifts, tints, products, glue, duration, retention, humidity, reactions, notes and the
      photos that you attach. The app removes a photo’s location before it leaves your phone.
    </dd>
    <dt>Your subscription</dt>
    <dd>
      The purchase identifier from the App Store or Google Play, and whether it is active. We never see your payment
      details.
    </dd>
    <dt>Server logs</dt>
    <dd>
      The kind of each request, its time and its result, so that we can fix faults. Logs hold nothing from your book.
      Your network address is used briefly to limit repeated requests.
    </dd>
  </dl>
</section>

<section>
  <h2>On your phone</h2>
  <p>
    The app keeps a copy of your book so that it works offline, and removes it when you sign out. It uses the camera
    only when you take a photo, and sees only the library photos and files that you pick. If you turn on app lock, your
    phone checks your face, fingerprint or passcode; the app never receives them.
  </p>
</section>

<section>
  <h2>Who else is involved</h2>
  <ul>
    <li>No other Lashfolio user can see your book, and your photos have no public address.</li>
    <li>
      Google signs you in. Apple or Google takes payment for Pro, and receives a random account number to link the
      purchase. Neither receives your book.
    </li>
    <li>The companies that host our servers and send our email handle data only on our behalf.</li>
  </ul>
</section>

<section>
  <h2>How long we keep it</h2>
  <ul>
    <li>Your book stays until you delete it.</li>
    <li>
      When you delete a client, a set or a photo, its content is erased. We keep only its random number and its dates,
      so that your other devices delete it too.
    </li>
    <li>
      When you <a href="/delete-account">delete your account</a>, everything is erased except the random account number.
    </li>
  </ul>
</section>

<section>
  <h2>Your choices</h2>
  <p>
    You can change or delete any record in the app, and export your whole book, photos included, from Settings on any
    plan. An export link works for 5 minutes.
  </p>
  <p>
    If you are a technician’s client and want to see, correct or remove what she has recorded, ask her: she decides what
    is in her book.
  </p>
</section>
{{end}}
