{% extends "company_page.html" %}
{% from "components.html" import attachment_rows, link_row %}

{% block quote_content %}
<section class="card summary">
  <h1 class="chip">Devis {{ quote.number }}</h1>
  <p class="amount">{{ quote.total_ttc|money }} <span>{{ tax_suffix }}</span></p>
  {% if document.title %}
  <p><strong>{{ document.title }}</strong></p>
  {% endif %}
  <p class="secondary">Pour {{ document.recipient.name }}<br>Valable jusqu’au {{ document.valid_until|date }}</p>
  <a class="button outline" href="#approval">Aller à la signature</a>
</section>

{% include "quote_details.html" %}

<section>
  <h2>Devis complet</h2>
  <div class="pages">
    {% for page_number in range(1, quote.page_count + 1) %}
    <a href="{{ token }}/pages/{{ page_number }}" target="_blank">
      <img loading="lazy" src="{{ token }}/pages/{{ page_number }}" width="595" height="842"
        alt="Page {{ page_number }} sur {{ quote.page_count }} du devis">
    </a>
    {% endfor %}
  </div>
  <p class="caption">Touchez une page pour l’agrandir.</p>
</section>

<section>
  <h2>Documents</h2>
  <div class="card rows">
    {% set page_count_label = quote.page_count ~ (" pages" if quote.page_count > 1 else " page") %}
    {{ link_row(token ~ "/pdf", "file-text", "Télécharger le devis", "PDF · " ~ page_count_label, is_file=true) }}
    {{ attachment_rows(token, attachments) }}
  </div>
</section>

{% include "signature_form.html" %}
{% endblock %}
