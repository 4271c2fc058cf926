{% extends "pages/layout.html" %}
{% from "pages/components.html" import render_message %}

{% block content %}
<section class="card">
  {% call render_message(icon_name, "warning", title, heading_tag="h1") %}{{ description }}{% endcall %}
</section>
{% endblock %}
