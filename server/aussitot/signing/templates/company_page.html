{% extends "base.html" %}
{% from "components.html" import link_row %}

{% block title %}Devis {{ quote.number }} – {{ company.name }}{% endblock %}

{% block band %}
<div class="column company">
  {% if document.logo %}
  <img class="logo" src="{{ token }}/logo" alt="">
  {% endif %}
  <p>{{ company.name }}</p>
</div>
{% endblock %}

{% block content %}
{% block quote_content %}{% endblock %}
{% if company.phone or company.email %}
<section>
  <h2>Une question&nbsp;?</h2>
  <div class="card rows">
    {% if company.phone %}
    {{ link_row("tel:" ~ company.phone, "phone", "Appeler", company.phone|phone) }}
    {% endif %}
    {% if company.email %}
    {{ link_row("mailto:" ~ company.email, "mail", "Écrire", company.email) }}
    {% endif %}
  </div>
</section>
{% endif %}
{% endblock %}
