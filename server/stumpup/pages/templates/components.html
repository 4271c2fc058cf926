{% macro render_icon(name) -%}
<span class="icon" aria-hidden="true">{% include "pages/icons/" ~ name ~ ".svg" %}</span>
{%- endmacro %}

{# copy.js reveals the button, so a browser without JavaScript never shows it. #}
{% macro render_copy_button(label, text) -%}
<button class="copy-button" type="button" aria-label="Copy {{ label if label is upper else label | lower }}" data-text="{{ text }}" data-confirmation="{{ label }} copied" hidden>{{ render_icon("content-copy") }}</button>
{%- endmacro %}

{% macro render_message(icon_name, tone, heading, heading_tag="h2") %}
<div class="message">
  <div class="tile tone-{{ tone }}">{{ render_icon(icon_name) }}</div>
  <{{ heading_tag }} class="title">{{ heading }}</{{ heading_tag }}>
  <p>{{ caller() }}</p>
</div>
{% endmacro %}

{% macro render_notice(icon_name, tone, heading) %}
<section class="notice tone-{{ tone }}">
  {{ render_icon(icon_name) }}
  <div>
    <h2>{{ heading }}</h2>
    <p>{{ caller() | trim }}</p>
  </div>
</section>
{% endmacro %}
