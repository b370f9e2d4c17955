{% from "components.html" import confirmation_dialog %}
<section id="approval">
  <h2>Votre accord</h2>
  <form id="signature-form" class="card stack" action="{{ token }}/signature" method="post" novalidate
    data-view-url="{{ token }}/view">
    <ul id="statements" class="statements secondary">
      {% for statement in mentions.list_approval_statements(document) %}
      <li>{{ statement }}</li>
      {% endfor %}
    </ul>
    <div>
      <label class="checkbox">
        <input id="approval-box" type="checkbox" required aria-describedby="statements approval-box-error">
        {{ mentions.APPROVAL }}
      </label>
      <p id="approval-box-error" class="error"></p>
    </div>
    <div>
      <label class="label" for="signer-name">Prénom et nom</label>
      <input id="signer-name" class="field" autocomplete="name" autocapitalize="words" maxlength="200" required
        aria-describedby="signer-name-error">
      <p id="signer-name-error" class="error"></p>
    </div>
    <div>
      <div class="pad-header">
        <span class="label">Signature</span>
        <button id="clear-pad" class="button quiet" type="button">Effacer</button>
      </div>
      <div class="pad">
        <span aria-hidden="true">Signez ici</span>
        <canvas id="pad" width="960" height="540" tabindex="-1" role="img" aria-label="Zone de signature"
          aria-describedby="pad-error"></canvas>
      </div>
      <p id="pad-error" class="error"></p>
    </div>
    <noscript><p class="error">Activez JavaScript dans votre navigateur pour signer ce devis.</p></noscript>
    <p class="error" role="alert" data-request-error></p>
    <button class="button success" type="submit">Signer · {{ quote.total_ttc|money }}&nbsp;{{ tax_suffix }}</button>
    <p class="caption">Votre signature vaut commande avec obligation de paiement.</p>
  </form>
  <button id="open-dialog" class="button quiet" type="button">Refuser ce devis</button>
  {% call confirmation_dialog("Refuser ce devis ?", token ~ "/refusal", "Confirmer le refus") %}
  <p class="secondary">{{ company.name }} recevra votre réponse, et ce devis ne pourra plus être signé.</p>
  <div>
    <label class="label" for="reason">Motif (facultatif)</label>
    <textarea id="reason" name="reason" class="field" rows="3" maxlength="500"></textarea>
  </div>
  {% endcall %}
</section>
