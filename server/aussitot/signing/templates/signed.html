{% extends "company_page.html" %}
{% from "components.html" import attachment_rows, confirmation_dialog, outcome %}

{% block quote_content %}
{% call outcome("success", "check") %}
<h1>Devis signé</h1>
<p>
  {{ quote.signer_name }} a accepté le devis <strong>{{ quote.number }}</strong>
  de <strong>{{ quote.total_ttc|money }}&nbsp;{{ tax_suffix }}</strong>.
</p>
<a class="button primary" href="{{ token }}/pdf" target="_blank">Télécharger le devis signé</a>
{% endcall %}

{% if attachments %}
<section>
  <h2>Documents</h2>
  <div class="card rows">{{ attachment_rows(token, attachments) }}</div>
</section>
{% endif %}

{% if withdrawal_deadline %}
<section>
  <h2>Droit de rétractation</h2>
  <div class="card stack">
    <p class="secondary">Vous pouvez changer d’avis jusqu’au {{ withdrawal_deadline|date }} inclus, sans donner de motif.</p>
    <button id="open-dialog" class="button outline" type="button">{{ mentions.WITHDRAWAL_BUTTON }}</button>
  </div>
  {% call confirmation_dialog("Renoncer au contrat ?", token ~ "/withdrawal", mentions.WITHDRAWAL_CONFIRMATION_BUTTON) %}
  <p class="secondary">
    Vous renoncez au devis <span class="figures">{{ quote.number }}</span>, signé par {{ quote.signer_name }}. {{ company.name }} recevra votre
    décision, et un accusé de réception daté vous sera remis.
  </p>
  {% endcall %}
</section>
{% endif %}
{% endblock %}
